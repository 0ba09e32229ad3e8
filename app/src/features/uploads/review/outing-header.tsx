import { isFutureStart } from '@surf/core/clips';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  byCamera,
  CameraSheet,
  PriceField,
  startsOf,
  useCameraLabel,
  useSurfersOut,
  useTimeSpan,
  type EditableClip,
  type OnMove,
} from '@/features/outings';
import { useFormat } from '@/platform/format';
import { useStrings } from '@/platform/i18n';
import { IconButton } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useIsWide } from '@/ui/theme';
import { CameraQuestion } from './camera-question';
import { setPrice, setSpot, type DraftOuting } from './draft';
import { timeQuestion } from './publish';
import { SpotChoice } from './spot-choice';
import { strings } from './strings';

interface Props {
  outing: DraftOuting;
  clips: EditableClip[];
  /** Every clip under review. */
  among: EditableClip[];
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
export function OutingHeader({ outing, clips, among, onMove }: Props): ReactNode {
  const t = useStrings(strings);
  const wide = useIsWide();
  const dayOf = useDayOf();
  const timeSpan = useTimeSpan();
  const [correcting, setCorrecting] = useState<EditableClip[] | null>(null);
  const timeZone = clips[0]?.timeZone;
  const starts = startsOf(clips);
  const [first, last] = [starts[0], starts.at(-1)];
  const spotId = outing.spot?.id ?? null;
  const surfers = useSurfersOut(spotId, starts);
  const unproven = clips.filter(({ proven }) => !proven);
  const cameraOf = useCameraLabel(among);
  // A proven time is questioned only when it cannot be right, and then clip by clip.
  const now = new Date();
  const impossible = clips.filter(
    (clip) => clip.proven && startsOf([clip]).some((start) => isFutureStart(start, now)),
  );
  const clocks = [...byCamera(unproven), ...impossible.slice(0, 1).map((clip) => [clip])];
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
          {unproven.length > 0 && !(spotId && timeQuestion(outing.clips)) && (
            <IconButton
              kind="secondary"
              icon={Clock}
              label={first ? t.correctClock : t.setTime}
              onPress={() => setCorrecting(unproven)}
            />
          )}
        </Row>
        <Row wrap gap="md" align="flex-start" style={wide && styles.fields}>
          <Column grow style={styles.field}>
            <SpotChoice spotId={spotId} onChange={(spot) => setSpot(outing, spot)} />
          </Column>
          <Column grow style={styles.field}>
            <PriceField value={outing.price} onChangeText={(price) => setPrice(outing.id, price)} />
          </Column>
        </Row>
      </Column>
      {/* A time means little until the spot gives it a zone. */}
      {(outing.spot ? clocks : []).map((clock) => (
        <CameraQuestion
          key={clock[0]?.id}
          {...{ outing, among, onMove }}
          clips={clock}
          camera={cameraOf(clock)}
          onCorrect={() => setCorrecting(clock)}
        />
      ))}
      {correcting && (
        <CameraSheet clips={correcting} among={among} onMove={onMove} onClose={() => setCorrecting(null)} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  beside: { flexDirection: 'row', alignItems: 'center' },
  fields: { width: '55%' },
  field: { minWidth: 140 },
});
