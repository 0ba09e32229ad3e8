import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  ClockSheet,
  PriceField,
  TimeWarning,
  startsOf,
  useSurfersOut,
  useTimeSpan,
  type EditableClip,
  type OnMove,
} from '@/features/outings';
import { useSpot } from '@/features/spots';
import { useFormat } from '@/platform/format';
import { useStrings } from '@/platform/i18n';
import { Button, IconButton } from '@/ui/button';
import { Notice } from '@/ui/feedback';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useIsWide } from '@/ui/theme';
import { changeOuting, type DraftOuting } from './draft';
import { timeQuestion } from './publish';
import { SpotChoice } from './spot-choice';
import { strings } from './strings';

interface Props {
  outing: DraftOuting;
  clips: EditableClip[];
  onMove: OnMove;
}

/** Names an outing by the day of its first clip. */
export function useDayOf(): (clips: EditableClip[]) => string {
  const t = useStrings(strings);
  const format = useFormat();
  return (clips) => {
    const [first] = startsOf(clips);
    return first ? format.day(first, clips[0]?.timeZone) : t.noTime;
  };
}

/** What the clips of one outing share: when, where and for how much. */
export function OutingHeader({ outing, clips, onMove }: Props): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const wide = useIsWide();
  const dayOf = useDayOf();
  const timeSpan = useTimeSpan();
  const spot = useSpot(outing.spotId);
  const [correcting, setCorrecting] = useState(false);
  const timeZone = clips[0]?.timeZone;
  const starts = startsOf(clips);
  const [first, last] = [starts[0], starts.at(-1)];
  const surfers = useSurfersOut(outing.spotId, starts);
  const question = timeQuestion(outing);

  const accept = (): void => changeOuting(outing.id, { timeAccepted: true });
  const correct = (): void => setCorrecting(true);
  const change = <Button kind="plain" label={t.change} onPress={correct} />;
  const asking =
    question === 'guess' && first ? (
      <Notice
        icon={Clock}
        tone="warning"
        title={t.guessTitle(format.time(first, timeZone))}
        text={t.guessBody}
      >
        <Button label={t.timeIsRight} onPress={accept} />
        {change}
      </Notice>
    ) : question === 'unknown' ? (
      <Notice icon={Clock} tone="warning" title={t.unknownTitle} text={t.unknownBody}>
        <Button label={t.setTime} onPress={correct} />
        <Button kind="plain" label={t.later} onPress={accept} />
      </Notice>
    ) : (
      starts.length < clips.length && <Notice icon={Clock} text={t.laterBody} />
    );
  const span = first && last && timeSpan(first, last, timeZone);

  return (
    <Column gap="md">
      <Column gap={wide ? 'xl' : 'md'} style={wide && styles.beside}>
        <Row grow={wide}>
          <Column grow>
            <Text kind="title" role="heading" aria-level={2}>
              {dayOf(clips)}
            </Text>
            <Text kind="small" color="muted">
              {[span, t.clips(clips.length)].filter(Boolean).join(' · ')}
            </Text>
            {surfers !== undefined && (
              <Text kind="label" color="sea">
                {t.surfersOut(surfers)}
              </Text>
            )}
          </Column>
          {!question && (
            <IconButton
              kind="secondary"
              icon={Clock}
              label={first ? t.correctClock : t.setTime}
              onPress={correct}
            />
          )}
        </Row>
        <Row wrap gap="md" align="flex-start" style={wide && styles.fields}>
          <Column grow style={styles.field}>
            <SpotChoice spotId={outing.spotId} onChange={(spotId) => changeOuting(outing.id, { spotId })} />
          </Column>
          <Column grow style={styles.field}>
            <PriceField value={outing.price} onChangeText={(price) => changeOuting(outing.id, { price })} />
          </Column>
        </Row>
      </Column>
      {/* A time means little until the spot gives it a zone. */}
      {spot && (
        <TimeWarning clips={clips} spot={spot} onMove={onMove} otherwise={asking}>
          {change}
          {question === 'guess' && <Button kind="plain" label={t.timeIsRight} onPress={accept} />}
        </TimeWarning>
      )}
      {correcting && <ClockSheet clips={clips} onMove={onMove} onClose={() => setCorrecting(false)} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  beside: { flexDirection: 'row', alignItems: 'center' },
  fields: { width: '55%' },
  field: { minWidth: 140 },
});
