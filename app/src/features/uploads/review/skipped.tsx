import { clipProblems } from '@surf/core/clips';
import FileX from 'lucide-react-native/icons/file-x';
import { useState, type ReactNode } from 'react';
import { useStrings } from '@/platform/i18n';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/feedback';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';
import { useCutter } from '../cutter/store';
import { countOf, type LeftGroup } from '../left-out/left-out';
import { FilesSheet, useFewNames, useLeftSections } from '../left-out/left-out-list';
import { clearDraft, useDraft } from './draft';
import { strings } from './strings';

const isRefused = ({ why }: LeftGroup): boolean => why in clipProblems || why === 'other_video';

/** Accounts for whatever was chosen and is not in the review. */
export function Skipped(): ReactNode {
  const t = useStrings(strings);
  const { left, outings } = useDraft();
  const [open, setOpen] = useState(false);
  const cutting = useCutter(({ recordings }) => recordings.some(({ clipId }) => !clipId));
  const fewNames = useFewNames();
  const reviewing = outings.length > 0;
  const repeats = countOf(left.filter(({ why }) => why === 'repeat'));
  const groups = left.filter(({ why }) => why !== 'repeat');
  const refused = countOf(groups.filter(isRefused));
  const [first] = useLeftSections(groups);
  const others = useLeftSections(groups.filter((group) => !isRefused(group)));
  const dismiss = !reviewing && <Button kind="plain" label={t.dismiss} onPress={clearDraft} />;
  if (!first) return repeats > 0 && <Notice text={t.repeats(repeats)}>{dismiss}</Notice>;

  const title = refused > 0 ? t.refused(refused) : reviewing || cutting ? t.notIncluded : t.noVideos;
  const alone = countOf(groups) === 1;
  return (
    <>
      {!reviewing || (alone && first.advice) ? (
        <Notice
          tone="warning"
          icon={FileX}
          title={title}
          text={`${fewNames(first)}: ${first.advice ?? first.title}`}
        >
          {!alone && <Button kind="plain" label={t.why} onPress={() => setOpen(true)} />}
          {dismiss}
        </Notice>
      ) : (
        <ListRow
          icon={FileX}
          title={title}
          detail={others.map((section) => section.title).join(' · ') || undefined}
          onPress={() => setOpen(true)}
        />
      )}
      {repeats > 0 && (
        <Text kind="small" color="muted">
          {t.repeats(repeats)}
        </Text>
      )}
      {open && <FilesSheet groups={left} onClose={() => setOpen(false)} />}
    </>
  );
}
