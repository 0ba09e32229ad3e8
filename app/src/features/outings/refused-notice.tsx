import { clipProblems, type ClipProblem } from '@surf/core/clips';
import type { OutingClip } from '@surf/core/outings';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { useFormat } from '@/platform/format';
import { useLocale, useStrings } from '@/platform/i18n';
import { Button } from '@/ui/button';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { Notice } from '@/ui/feedback';
import type { Edit } from './edits';
import { originalStrings } from './original-strings';
import { strings } from './strings';
import { useDownload } from './use-download';
import { useFileNames } from './use-file-names';

interface Props {
  problem: ClipProblem;
  clips: OutingClip[];
  onEdit: (edit: Edit) => void;
}

/** The clips that were removed for one cause, and the files that are still kept of them. */
export function RefusedNotice({ problem, clips, onEdit }: Props): ReactNode {
  const t = { ...useStrings(strings), ...useStrings(originalStrings) };
  const locale = useLocale();
  const format = useFormat();
  const names = useFileNames(clips);
  const { download, busy } = useDownload();
  const [asking, setAsking] = useState(false);
  const kept = clips.filter(({ downloadable }) => downloadable);
  const [first] = kept;
  const [keptUntil] = kept.flatMap((clip) => clip.keptUntil ?? []).sort();
  const clear = (): void => onEdit({ ids: clips.map(({ id }) => id), cancel: true });
  return (
    <Notice
      tone="danger"
      icon={TriangleAlert}
      title={names}
      text={[clipProblems[problem][locale], keptUntil && t.keptUntil(format.dayAndTime(keptUntil))]
        .filter(Boolean)
        .join('\n')}
    >
      {first && (
        <Button
          kind="plain"
          label={kept.length > 1 ? t.downloadAll : t.download}
          busy={busy}
          onPress={() => download(kept.length > 1 ? { outingId: first.outingId } : { clipId: first.id })}
        />
      )}
      {problem !== 'taken_down' && (
        <Button kind="plain" label={t.clear} onPress={first ? () => setAsking(true) : clear} />
      )}
      {asking && (
        <ConfirmSheet
          title={t.clearTitle(kept.length)}
          body={t.clearBody}
          action={t.clearAction}
          onConfirm={clear}
          onClose={() => setAsking(false)}
        />
      )}
    </Notice>
  );
}
