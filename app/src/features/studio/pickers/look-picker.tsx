import { lookSchema, type Look, type Rect, type Size } from '@surf/core/studio';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStrings } from '@/platform/i18n';
import { Tap } from '@/ui/tap';
import { Text } from '@/ui/text';
import { radius, space, themedStyles } from '@/ui/theme';
import { Drawing, type Graphics } from '../picture/graphics';
import { paintPicture, renderPicture } from '../picture/paint';
import type { SkCanvas, SkImage } from '../picture/skia-types';
import { strings } from '../strings';

const TILE: Rect = { left: 0, top: 0, width: 200, height: 200 };
const RING = 4;
/** Thumbnails follow once stepping pauses, so they cost a step nothing. */
const FOLLOW_MS = 250;

interface Props {
  graphics: Graphics;
  frame: SkImage | undefined;
  source: Size;
  crop: Rect;
  value: Look;
  onChange: (look: Look) => void;
}

/** The middle of the crop, as a small square. */
function useTile({ graphics, frame, source, crop }: Props): SkImage | null {
  const [tile, setTile] = useState<SkImage | null>(null);
  useEffect(() => {
    if (!frame) return;
    const side = Math.min(crop.width, crop.height);
    const [left, top] = [crop.left + (crop.width - side) / 2, crop.top + (crop.height - side) / 2];
    const recipe = { source, crop: { left, top, width: side, height: side }, look: 'as-shot' } as const;
    const timer = setTimeout(() => setTile(renderPicture(graphics.Skia, frame, recipe, TILE)), FOLLOW_MS);
    return () => clearTimeout(timer);
  }, [graphics, frame, source, crop]);
  useEffect(() => () => tile?.dispose(), [tile]);
  return tile;
}

interface ThumbnailProps {
  graphics: Graphics;
  tile: SkImage;
  look: Look;
  side: number;
}

function Thumbnail({ graphics, tile, look, side }: ThumbnailProps): ReactNode {
  const draw = useCallback(
    (canvas: SkCanvas) => {
      canvas.scale(side / TILE.width, side / TILE.height);
      paintPicture(graphics.Skia, canvas, tile, { source: TILE, crop: TILE, look });
    },
    [graphics, tile, look, side],
  );
  return <Drawing small width={side} height={side} draw={draw} />;
}

export function LookPicker(props: Props & { columns: 3 | 6 }): ReactNode {
  const { graphics, value, onChange, columns } = props;
  const styles = useStyles();
  const t = useStrings(strings);
  const tile = useTile(props);
  const [width, setWidth] = useState(0);
  const side = Math.max(0, Math.floor(width / columns) - 2 * RING);
  return (
    <View
      role="radiogroup"
      aria-label={t.look}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.grid}
    >
      {lookSchema.options.map((look) => (
        <Tap
          key={look}
          role="radio"
          aria-checked={look === value}
          onPress={() => onChange(look)}
          style={{ width: side + 2 * RING, gap: 2 }}
        >
          <View style={[styles.ring, look === value && styles.chosen]}>
            <View style={[styles.tile, { width: side, height: side }]}>
              {tile && side > 0 ? (
                <Thumbnail graphics={graphics} tile={tile} look={look} side={side} />
              ) : null}
            </View>
          </View>
          <Text kind={columns === 3 ? 'label' : 'tiny'} center color={look === value ? 'ink' : 'muted'}>
            {t.looks[look]}
          </Text>
        </Tap>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.sm, marginHorizontal: -RING },
  ring: { padding: RING - 2, borderWidth: 2, borderColor: 'transparent', borderRadius: radius.md },
  chosen: { borderColor: colors.ink },
  tile: { borderRadius: radius.md - RING, overflow: 'hidden', backgroundColor: colors.sunken },
}));
