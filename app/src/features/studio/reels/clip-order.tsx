import type { ClipCard } from '@surf/core/clips';
import { REEL_LIMITS } from '@surf/core/studio';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ListVideo from 'lucide-react-native/icons/list-video';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStrings } from '@/platform/i18n';
import { IconButton } from '@/ui/button';
import { Chip } from '@/ui/choices';
import { Column, Row } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { SignedImage } from '@/ui/signed-image';
import { Tap } from '@/ui/tap';
import { radius, TARGET, themedStyles } from '@/ui/theme';
import { ClipRow } from '../player/compare-sheet';
import { strings } from './strings';

interface Props {
  /** Those in the reel, and all of the same surf. */
  joined: ClipCard[];
  companions: ClipCard[];
  current: number;
  playsAll: boolean;
  onPlayAll: (playsAll: boolean) => void;
  onSelect: (place: number) => void;
  /** The new order, and the place in it to go to. */
  onChange: (clipIds: string[], place: number) => void;
}

/** The reel's clips, to choose among, add to, reorder and take out. */
export function ClipOrder({
  joined,
  companions,
  current,
  playsAll,
  onPlayAll,
  onSelect,
  onChange,
}: Props): ReactNode {
  const styles = useStyles();
  const t = useStrings(strings);
  const [adding, setAdding] = useState(false);
  const ids = joined.map(({ id }) => id);
  const spare = companions.filter(({ id }) => !ids.includes(id));
  const rest = ids.filter((_, place) => place !== current);
  const moveEarlier = (): void =>
    onChange(
      [...rest.slice(0, current - 1), ...ids.slice(current, current + 1), ...rest.slice(current - 1)],
      current - 1,
    );
  if (ids.length === 1 && spare.length === 0) return null;
  return (
    <Column>
      <Row wrap gap="xs">
        {ids.length > 1 && (
          <View role="radiogroup" aria-label={t.clips} style={styles.thumbs}>
            {joined.map((clip, place) => (
              <Tap
                key={clip.id}
                role="radio"
                aria-label={t.clip(place + 1)}
                aria-checked={place === current}
                onPress={() => onSelect(place)}
                style={[styles.ring, place === current && styles.chosen]}
              >
                <SignedImage url={clip.thumbUrl} style={styles.thumb} />
              </Tap>
            ))}
          </View>
        )}
        {spare.length > 0 && ids.length < REEL_LIMITS.clips && (
          <Chip icon={Plus} label={t.add} onPress={() => setAdding(true)} />
        )}
      </Row>
      {ids.length > 1 && (
        <Row wrap gap="xs">
          <Chip icon={ListVideo} label={t.playAll} selected={playsAll} onPress={() => onPlayAll(!playsAll)} />
          <IconButton icon={ArrowLeft} label={t.moveEarlier} disabled={current === 0} onPress={moveEarlier} />
          <IconButton
            icon={Trash}
            label={t.takeOut}
            onPress={() => onChange(rest, Math.max(0, current - 1))}
          />
        </Row>
      )}
      {adding && (
        <Sheet title={t.add} onClose={() => setAdding(false)}>
          <Column>
            {spare.map((clip) => (
              <ClipRow
                key={clip.id}
                clip={clip}
                onPress={() => (onChange([...ids, clip.id], ids.length), setAdding(false))}
              />
            ))}
          </Column>
        </Sheet>
      )}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  thumbs: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1 },
  ring: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: radius.md },
  chosen: { borderColor: colors.ink },
  thumb: { width: TARGET, height: TARGET, borderRadius: radius.md - 4 },
}));
