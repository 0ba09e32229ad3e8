import { TILE_ASPECT } from '@surf/core/clips';
import { tileVerdict, totalJpy, type Offer, type Tile } from '@surf/core/matches';
import { LinearGradient } from 'expo-linear-gradient';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Layers from 'lucide-react-native/icons/layers';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';
import { useFormat } from '@/platform/format';
import { useStrings } from '@/platform/i18n';
import { useFilmerName } from '@/ui/filmer-name';
import { Tap } from '@/ui/tap';
import { Text } from '@/ui/text';
import { overFootage, palettes, radius, space, TARGET, themedStyles } from '@/ui/theme';
import { strings } from '../strings';
import { judge } from '../verdicts';
import type { Caption } from './captions';
import { Strip } from './strip';

/** Narrower tiles leave the filmer's name to screen readers. */
const ROOMY_WIDTH = 160;
/** Keeps the caption legible over white water. */
const SHADE = [`${overFootage.ground}00`, `${overFootage.ground}8C`, `${overFootage.ground}C0`] as const;

interface Frame {
  width: number;
  height: number;
  moving: boolean;
}

/** Fills the tile with the strip. It keeps its first link, as each refresh signs a new one, unless that fails. */
function MovingPicture({ clip, width, height, moving }: Frame & { clip: Offer }): ReactNode {
  const url = clip.closeUp?.stripUrl ?? clip.stripUrl;
  const [link, setLink] = useState({ url, failed: false });
  const isAnotherPicture = link.url.split('?')[0] !== url.split('?')[0];
  if (isAnotherPicture || (link.failed && link.url !== url)) setLink({ url, failed: false });
  const shape = clip.closeUp ? TILE_ASPECT : clip.width / clip.height || 16 / 9;
  const frameWidth = Math.ceil(Math.max(width, height * shape)) + 2;
  const frameHeight = frameWidth / shape;
  return (
    <View style={{ position: 'absolute', left: (width - frameWidth) / 2, top: (height - frameHeight) / 2 }}>
      <Strip
        url={link.url}
        width={frameWidth}
        height={frameHeight}
        moving={moving}
        onError={() => setLink({ ...link, failed: true })}
      />
    </View>
  );
}

function VerdictButton({ tile, name }: { tile: Tile; name: string }): ReactNode {
  const styles = useStyles();
  const t = useStrings(strings);
  const verdict = tileVerdict(tile);
  const folded = verdict === 'not_me';
  return (
    <Tap
      role={folded ? 'button' : 'checkbox'}
      aria-checked={folded ? undefined : verdict === 'me'}
      aria-label={`${folded ? t.bringBack : t.me}: ${name}`}
      onPress={() => judge(tile.clips, verdict ? null : 'me')}
      style={styles.corner}
    >
      <View style={[styles.ring, verdict === 'me' && styles.chosenRing]}>
        {verdict === 'me' && <Check size={16} strokeWidth={3.5} color={palettes.dark.onAccent} />}
        {folded && <Undo2 size={15} strokeWidth={2.5} color={overFootage.ink} />}
      </View>
    </Tap>
  );
}

interface Props extends Frame, Partial<Caption> {
  tile: Tile;
  timeZone: string | undefined;
  onOpen: (tile: Tile) => void;
}

function TileView({ tile, timeZone, onOpen, namesFilmer, showsPrice, ...frame }: Props): ReactNode {
  const styles = useStyles();
  const t = useStrings(strings);
  const format = useFormat();
  const { cover, clips } = tile;
  const filmer = useFilmerName()(cover.filmer);
  const time = format.time(cover.recordedStart, timeZone);
  const unbought = clips.filter((clip) => !clip.owned);
  const price = unbought.length > 0 ? format.yen(totalJpy(unbought)) : t.owned;
  const waits = unbought.some((clip) => !clip.buyable);
  const verdict = tileVerdict(tile);
  const name = `${time}, ${filmer}`;
  const roomy = frame.width >= ROOMY_WIDTH;
  const rides = cover.closeUp?.shots.length ?? 0;
  // Voice control needs the label to start with the caption's words, in their order.
  const label = [
    time,
    price,
    filmer,
    clips.length > 1 && t.stackOf(clips.length),
    rides > 1 && t.rides(rides),
    waits && t.uploading,
  ];
  const caption = {
    kind: roomy ? 'label' : 'tiny',
    numberOfLines: 1,
    maxFontSizeMultiplier: 1.3,
  } as const;
  return (
    <>
      <Tap aria-label={label.filter(Boolean).join(', ')} onPress={() => onOpen(tile)} style={styles.tile}>
        <MovingPicture clip={cover} {...frame} />
        {verdict === 'not_me' && <View style={styles.veil} />}
        <LinearGradient colors={SHADE} style={styles.caption}>
          <Text {...caption} style={[styles.ink, styles.time]}>
            {time}
          </Text>
          {waits && <Hourglass size={13} color={overFootage.ink} />}
          {(showsPrice === true || verdict === 'me' || unbought.length === 0) && (
            <Text {...caption} style={styles.ink}>
              {price}
            </Text>
          )}
        </LinearGradient>
        {/* Along the top edge: the rider fills the middle half. */}
        <View style={styles.badges}>
          {roomy && namesFilmer && (
            <View style={[styles.badge, styles.filmer]}>
              <Text {...caption} kind="tiny" style={[styles.ink, styles.filmer]}>
                {filmer}
              </Text>
            </View>
          )}
          {clips.length > 1 && (
            <View style={styles.badge}>
              <Layers size={13} color={overFootage.ink} />
              <Text {...caption} kind="tiny" style={styles.ink}>
                {clips.length}
              </Text>
            </View>
          )}
          {rides > 1 && (
            <View style={styles.badge}>
              <Waves size={13} color={overFootage.ink} />
              <Text {...caption} kind="tiny" style={styles.ink}>
                {rides}
              </Text>
            </View>
          )}
        </View>
        {unbought.some((clip) => clip.inBasket) && <View style={styles.chosenFrame} />}
      </Tap>
      {!cover.own && (unbought.length > 0 || verdict === 'not_me') && (
        <VerdictButton tile={tile} name={name} />
      )}
    </>
  );
}

/** Tiles are made anew after every verdict, but few of their clips change. */
export const ClipTile = memo(
  TileView,
  ({ tile: before, ...restBefore }, { tile, ...rest }) =>
    shallow(before.clips, tile.clips) && shallow(restBefore, rest),
);

const useStyles = themedStyles((colors) => ({
  tile: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden', backgroundColor: colors.sunken },
  veil: { ...StyleSheet.absoluteFill, backgroundColor: `${overFootage.ground}70` },
  chosenFrame: { ...StyleSheet.absoluteFill, borderWidth: 3, borderColor: palettes.dark.accent },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 7,
    paddingTop: space.sm,
    paddingBottom: 3,
  },
  time: { flex: 1 },
  filmer: { flexShrink: 1 },
  ink: { color: overFootage.ink, fontVariant: ['tabular-nums'] },
  badges: { position: 'absolute', top: 4, left: 4, right: 38, flexDirection: 'row', gap: space.xs },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radius.sm,
    backgroundColor: overFootage.scrim,
  },
  corner: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: TARGET,
    height: TARGET,
    alignItems: 'flex-end',
    padding: 7,
  },
  ring: {
    width: 25,
    height: 25,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 1.5,
    borderColor: overFootage.ink,
    backgroundColor: `${overFootage.ground}50`,
  },
  chosenRing: { backgroundColor: palettes.dark.accent },
}));
