import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { TimeWarning, startsOf, type EditableClip, type OnMove } from '@/features/outings';
import { useSpot } from '@/features/spots';
import { useFormat } from '@/platform/format';
import { useStrings } from '@/platform/i18n';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/feedback';
import { acceptTimes, type DraftOuting } from './draft';
import { isAhead, timeQuestion } from './publish';
import { strings } from './strings';

interface Props {
  outing: DraftOuting;
  /** The outing's clips whose times come from one clock. */
  clips: EditableClip[];
  /** Every clip under review. */
  among: EditableClip[];
  /** Which camera this is, where there are several. */
  camera: string | undefined;
  onMove: OnMove;
  onCorrect: () => void;
}

/** Whatever the filmer must confirm or correct about one camera's clock. */
export function CameraQuestion({ outing, clips, among, camera, onMove, onCorrect }: Props): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const spot = useSpot(outing.spot?.id ?? null);
  const [first] = clips;
  const [start] = startsOf(clips);
  if (!first) return null;
  const drafts = outing.clips.filter(({ id }) => clips.some((clip) => clip.id === id));
  const question = timeQuestion(drafts);
  const of = (title: string): string => (camera ? t.ofCamera(camera, title) : title);

  const accept = (): void => acceptTimes(first.id);
  const change = <Button kind="plain" label={t.change} onPress={onCorrect} />;
  const asking =
    question === 'guess' && start ? (
      <Notice
        icon={Clock}
        tone="warning"
        title={of(t.guessTitle(format.time(start, first.timeZone)))}
        text={t.guessBody}
      >
        <Button label={t.timeIsRight} onPress={accept} />
        {change}
      </Notice>
    ) : question === 'unknown' ? (
      <Notice icon={Clock} tone="warning" title={of(t.unknownTitle)} text={t.unknownBody}>
        <Button label={t.setTime} onPress={onCorrect} />
        <Button kind="plain" label={t.later} onPress={accept} />
      </Notice>
    ) : (
      !start && <Notice icon={Clock} text={of(t.laterBody)} />
    );
  return (
    <TimeWarning clips={clips} among={among} camera={camera} spot={spot} onMove={onMove} otherwise={asking}>
      {change}
      {question === 'guess' && !isAhead({ ...outing, clips: drafts }) && (
        <Button kind="plain" label={t.timeIsRight} onPress={accept} />
      )}
    </TimeWarning>
  );
}
