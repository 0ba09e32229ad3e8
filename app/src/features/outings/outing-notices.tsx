import { clipHolds, clipProblems, startOf, type ClipHold, type ClipProblem } from '@surf/core/clips';
import type { OutingClip } from '@surf/core/outings';
import Clock from 'lucide-react-native/icons/clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { useFormat } from '@/platform/format';
import { useLocale, useStrings } from '@/platform/i18n';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/feedback';
import type { Edit } from './edits';
import { originalStrings } from './original-strings';
import { RefusedNotice } from './refused-notice';
import { strings } from './strings';

interface Props {
  clips: OutingClip[];
  timeZone: string;
  onEdit: (edit: Edit) => void;
  onSetTime: (ids: string[]) => void;
}

/** Held clips with no time in the file are asked about apart from those that have one to offer. */
function heldGroups(clips: OutingClip[], timeZone: string): { hold: ClipHold; held: OutingClip[] }[] {
  const hasTime = ({ fileTime }: OutingClip): boolean => Boolean(fileTime && startOf(fileTime, timeZone));
  return (Object.keys(clipHolds) as ClipHold[]).flatMap((hold) =>
    [true, false].map((timed) => ({
      hold,
      held: clips.filter((clip) => clip.hold === hold && hasTime(clip) === timed),
    })),
  );
}

/** Why clips of an outing are not published, and the way forward for each cause. */
export function OutingNotices({ clips, timeZone, onEdit, onSetTime }: Props): ReactNode {
  const t = useStrings(strings);
  const words = useStrings(originalStrings);
  const locale = useLocale();
  const format = useFormat();

  const holds = heldGroups(clips, timeZone).map(({ hold, held }) => {
    const [first] = held;
    if (!first) return null;
    const ids = held.map(({ id }) => id);
    const fileStart = hold !== 'time_future' && first.fileTime && startOf(first.fileTime, timeZone);
    return (
      <Notice
        key={first.id}
        tone="warning"
        icon={Clock}
        title={t.waiting(held.length)}
        text={[clipHolds[hold][locale], fileStart && t.fileSays(format.dayAndTime(fileStart, timeZone))]
          .filter(Boolean)
          .join('\n')}
      >
        {fileStart && (
          <Button label={t.useFileTime} onPress={() => onEdit({ ids, time: { kind: 'useFile' } })} />
        )}
        {hold === 'time_differs' && (
          <Button
            kind="plain"
            label={t.keepTime(format.dayAndTime(first.recordedStart, timeZone))}
            onPress={() => onEdit({ ids, time: { kind: 'keep' } })}
          />
        )}
        <Button kind={fileStart ? 'plain' : 'primary'} label={t.setTime} onPress={() => onSetTime(ids)} />
      </Notice>
    );
  });

  const failures = (Object.keys(clipProblems) as ClipProblem[]).map((problem) => {
    const failed = clips.filter((clip) => clip.problem === problem);
    return (
      failed.length > 0 && <RefusedNotice key={problem} problem={problem} clips={failed} onEdit={onEdit} />
    );
  });

  const delayed = clips.filter((clip) => clip.delayed).length;
  const delay = delayed > 0 && (
    <Notice key="delayed" icon={Hourglass} title={words.delayed(delayed)} text={words.delayedBody} />
  );

  return [delay, ...holds, ...failures];
}
