import { instantOf, likelyShiftsMs, shiftStamp, timeWarning } from '@surf/core/uploads';
import { plusMs } from '@surf/core/common';
import { correctedWith } from '@surf/core/outings';
import type { Spot } from '@surf/core/spots';
import Moon from 'lucide-react-native/icons/moon';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useFormat } from '@/platform/format';
import { useStrings } from '@/platform/i18n';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/feedback';
import type { OnMove } from './clock-sheet';
import { startsOf, type EditableClip } from './editable-clip';
import { signedHours, strings } from './strings';

interface Props {
  /** From one camera. */
  clips: EditableClip[];
  /** Every clip that a correction of that camera could reach. */
  among: EditableClip[];
  /** Which camera it is, where there are several. */
  camera: string | undefined;
  spot: Spot | undefined;
  onMove: OnMove;
  /** More buttons for the warning. */
  children?: ReactNode;
  /** Shown when there is nothing to warn of. */
  otherwise?: ReactNode;
}

/** Warns of times at night or in the future, and offers the usual cause's correction as one tap. */
export function TimeWarning({ clips, among, camera, spot, onMove, children, otherwise }: Props): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const starts = startsOf(clips);
  const warning = timeWarning(starts, spot, new Date());
  const first = clips.find(({ stamp }) => stamp);
  if (!warning || !first?.stamp) return otherwise;
  const { id, stamp, timeZone } = first;
  return (
    <Notice
      tone="warning"
      icon={warning === 'night' ? Moon : TriangleAlert}
      title={camera ? t.ofCamera(camera, t[warning]) : t[warning]}
      text={t.clockMayBeOff}
    >
      {(spot ? likelyShiftsMs(starts, spot, new Date()) : []).map((ms) => (
        <Button
          key={ms}
          label={t.startAt(format.time(plusMs(instantOf(stamp, timeZone), ms), timeZone), signedHours(ms))}
          onPress={() =>
            onMove(correctedWith(first, among), {
              clipId: id,
              wallClock: shiftStamp(stamp, ms, timeZone),
              wholeCamera: !first.proven,
            })
          }
        />
      ))}
      {children}
    </Notice>
  );
}
