import { router } from 'expo-router';
import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactNode } from 'react';
import { useAccount } from '@/features/accounts';
import { useStrings } from '@/platform/i18n';
import { ListRow } from '@/ui/list-row';
import { useOwnPage } from '../queries';
import { strings } from './strings';

/** The way from the Film tab to the filmer's own page. */
export function PageRow(): ReactNode {
  const t = useStrings(strings);
  const account = useAccount().data;
  const followers = useOwnPage().data?.followers;
  if (!account) return null;
  const facts = [`@${account.handle}`, followers !== undefined && t.followerCount(followers), t.plans];
  return (
    <ListRow
      icon={QrCode}
      title={account.handle ? t.myPage : t.makePage}
      detail={account.handle ? facts.filter(Boolean).join(' · ') : t.pitch}
      onPress={() => router.push('/my-page')}
    />
  );
}
