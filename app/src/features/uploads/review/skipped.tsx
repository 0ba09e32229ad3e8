import { clipProblems } from '@surf/core/clips';
import FileX from 'lucide-react-native/icons/file-x';
import { useState, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import { useLocale, useStrings } from '@/platform/i18n';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/feedback';
import { ListRow } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { clearDraft, useDraft } from './draft';
import { strings } from './strings';

/** Up to this many fit in a sheet of their own height. */
const SHORT_LIST = 4;

/** Accounts for the chosen videos that are not in the review: refused ones with the reason, and repeats. */
export function Skipped(): ReactNode {
  const t = useStrings(strings);
  const locale = useLocale();
  const { refused, repeats, outings } = useDraft();
  const [open, setOpen] = useState(false);
  const [first] = refused;
  const reviewing = outings.length > 0;
  const dismiss = !reviewing && <Button kind="plain" label={t.dismiss} onPress={clearDraft} />;
  if (!first) return repeats > 0 && <Notice text={t.repeats(repeats)}>{dismiss}</Notice>;
  return (
    <>
      {refused.length === 1 || !reviewing ? (
        <Notice
          tone="warning"
          icon={FileX}
          title={t.refused(refused.length)}
          text={`${first.name}: ${clipProblems[first.problem][locale]}`}
        >
          {refused.length > 1 && <Button kind="plain" label={t.why} onPress={() => setOpen(true)} />}
          {dismiss}
        </Notice>
      ) : (
        <ListRow icon={FileX} title={t.refused(refused.length)} onPress={() => setOpen(true)} />
      )}
      {repeats > 0 && (
        <Text kind="small" color="muted">
          {t.repeats(repeats)}
        </Text>
      )}
      {open && (
        <Sheet
          fill={refused.length > SHORT_LIST}
          title={t.refused(refused.length)}
          onClose={() => setOpen(false)}
        >
          <FlatList
            scrollEnabled={refused.length > SHORT_LIST}
            data={refused}
            renderItem={({ item }) => (
              <ListRow title={item.name} detail={clipProblems[item.problem][locale]} />
            )}
          />
        </Sheet>
      )}
    </>
  );
}
