import { useLocalSearchParams } from 'expo-router';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { defineStrings, useStrings } from '@/platform/i18n';
import { sendLink } from '@/platform/send-link';
import { serverUrl } from '@/platform/server-url';
import { IconButton } from '@/ui/button';

const strings = defineStrings({
  en: { send: 'Send to a friend', thisIsYou: 'This is you!' },
  ja: { send: '友だちに送る', thisIsYou: 'これ、映ってるよ！' },
});

/** A clip of a shared outing opens with no account. Any other asks the friend to sign in, and then opens. */
export function SendToFriend({ clipId }: { clipId: string }): ReactNode {
  const t = useStrings(strings);
  const { token } = useLocalSearchParams<{ token?: string }>();
  const url = `${serverUrl}${token ? `/o/${token}` : '/preview'}/${clipId}`;
  return <IconButton icon={Send} label={t.send} onPress={() => sendLink(`${t.thisIsYou} ${url}`)} />;
}
