import type { OwnPicture } from '@surf/core/log';
import type { Wave } from '@surf/core/waves';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useFormat } from '@/platform/format';
import { useStrings } from '@/platform/i18n';
import { showToast } from '@/platform/toast';
import { IconButton } from '@/ui/button';
import { Row } from '@/ui/layout';
import { SignedImage } from '@/ui/signed-image';
import { Tap } from '@/ui/tap';
import { Text } from '@/ui/text';
import { radius, space, TARGET, themedStyles, useIsCramped } from '@/ui/theme';
import { strings } from './strings';
import { strikeWave } from './writes';

interface Props {
  wave: Wave & { clip: OwnPicture | null };
  /** Its place among the waves that count. */
  number: number;
  timeZone: string | undefined;
  chosen: boolean;
  onChoose: () => void;
  onOpenClip: (clip: OwnPicture) => void;
}

export function WaveRow({ wave, number, timeZone, chosen, onChoose, onOpenClip }: Props): ReactNode {
  const t = useStrings(strings);
  const styles = useStyles();
  const format = useFormat();
  const cramped = useIsCramped();
  const { id, startAt, endAt, distanceM, topSpeedKmh, struckOut, clip } = wave;
  const time = format.time(startAt, timeZone);
  const seconds = Math.round((Date.parse(endAt) - Date.parse(startAt)) / 1000);
  function toggle(): void {
    strikeWave(id, !struckOut);
    if (!struckOut) showToast(t.struck, { label: t.restore, run: () => strikeWave(id, false) });
  }
  return (
    <Row role="listitem" wrap={cramped} style={styles.row}>
      <Tap
        aria-current={chosen}
        disabled={struckOut}
        onPress={onChoose}
        style={[styles.facts, cramped && styles.whole]}
      >
        <Text kind="strong" color={chosen ? 'accent' : 'ink'} style={struckOut && styles.struck}>
          {struckOut ? t.struckWave : t.wave(number)} · {time}
        </Text>
        <Text kind="small" color="muted">
          {format.number(distanceM)} m · {t.seconds(seconds)} · {format.number(topSpeedKmh)} km/h
        </Text>
      </Tap>
      {clip && !struckOut && (
        <Tap aria-label={t.clipOf(number)} onPress={() => onOpenClip(clip)}>
          <SignedImage url={clip.thumbUrl} style={styles.picture} />
        </Tap>
      )}
      <IconButton
        icon={struckOut ? RotateCcw : X}
        label={`${struckOut ? t.restore : t.strike}: ${time}`}
        onPress={toggle}
      />
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { paddingVertical: space.sm, borderBottomWidth: 1, borderColor: colors.line },
  facts: { flex: 1, minHeight: TARGET, justifyContent: 'center' },
  whole: { minWidth: '100%' },
  struck: { textDecorationLine: 'line-through' },
  picture: { width: 104, height: 64, borderRadius: radius.sm },
}));
