import { isForSale, tileVerdict, totalJpy, type Offer, type Tile, type Verdict } from '@surf/core/matches';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { BuyButton } from '@/features/purchases';
import { LogNote } from '@/features/purchases';
import { useSpot } from '@/features/spots';
import { useFormat } from '@/platform/format';
import { useIsSignedIn } from '@/platform/sign-in-state';
import { Button, IconButton } from '@/ui/button';
import { Badge, Notice } from '@/ui/feedback';
import { FilmerLink } from '@/ui/filmer-link';
import { Column, Row } from '@/ui/layout';
import { SignedImage } from '@/ui/signed-image';
import { Tap } from '@/ui/tap';
import { Text } from '@/ui/text';
import { radius, space, TARGET, themedStyles, useIsCramped } from '@/ui/theme';
import { setInBasket } from '../verdicts';
import { useFeedStrings } from './strings';
import { WhyHere } from './why-here';

export function StackRow({
  tile,
  clip,
  onChoose,
}: {
  tile: Tile;
  clip: Offer;
  onChoose: (id: string) => void;
}): ReactNode {
  const styles = useStyles();
  const t = useFeedStrings();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.stack}
    >
      {tile.clips.map(({ id, thumbUrl }, index) => (
        <Tap
          key={id}
          role="radio"
          aria-checked={id === clip.id}
          aria-label={t.clipOf(index + 1, tile.clips.length)}
          onPress={() => onChoose(id)}
          style={[styles.member, id === clip.id && styles.chosenMember]}
        >
          <SignedImage url={thumbUrl} style={styles.grow} />
        </Tap>
      ))}
    </ScrollView>
  );
}

export function ClipFacts({ tile, clip }: { tile: Tile; clip: Offer }): ReactNode {
  const styles = useStyles();
  const t = useFeedStrings();
  const format = useFormat();
  const spot = useSpot(clip.spotId);
  const cramped = useIsCramped();
  const verdict = tileVerdict(tile);
  const rides = clip.closeUp?.shots.length ?? 0;
  return (
    <Column style={styles.facts}>
      <Row wrap={cramped} style={styles.firstLine}>
        <FilmerLink filmer={clip.filmer} kind="strong" />
        {verdict && (
          <Column style={styles.words}>
            <Badge tone={verdict === 'me' ? 'good' : 'muted'} label={verdict === 'me' ? t.me : t.notMe} />
          </Column>
        )}
        <Text kind="strong" style={styles.price}>
          {clip.owned ? t.owned : format.yen(clip.priceJpy)}
        </Text>
      </Row>
      <Column style={styles.words}>
        <WhyHere clip={clip} timeZone={spot?.timeZone} />
        <Text kind="small">
          {[spot?.label, format.dayAndTime(clip.recordedStart, spot?.timeZone)].filter(Boolean).join(' · ')}
        </Text>
        <Text kind="small">
          {t.original(
            `${clip.width} × ${clip.height}`,
            format.number(clip.fps, 2),
            format.length(clip.durationS),
          )}
          {rides > 1 && ` · ${t.rides(rides)}`}
        </Text>
        <LogNote clip={clip} />
      </Column>
    </Column>
  );
}

export function VerdictButtons({
  onDecide,
  onUndo,
}: {
  onDecide: (verdict: Verdict) => void;
  onUndo: (() => void) | null;
}): ReactNode {
  const styles = useStyles();
  const t = useFeedStrings();
  return (
    <Row wrap justify="center">
      <Button
        kind="secondary"
        icon={X}
        label={t.notMe}
        onPress={() => onDecide('not_me')}
        style={styles.verdict}
      />
      <IconButton icon={Undo2} label={t.undo} disabled={!onUndo} onPress={() => onUndo?.()} />
      <Button
        kind="secondary"
        icon={Check}
        label={t.me}
        onPress={() => onDecide('me')}
        style={styles.verdict}
      />
    </Row>
  );
}

/** Buys the whole tile or the one clip on show, or says why it cannot be bought. */
export function BuyTile({
  tile,
  clip,
  onReview,
}: {
  tile: Tile;
  clip: Offer;
  onReview: (what: 'tile' | 'clip') => void;
}): ReactNode {
  const t = useFeedStrings();
  const format = useFormat();
  const signedIn = useIsSignedIn();
  const ready = tile.clips.filter((each) => isForSale(each) && each.buyable);
  if (clip.own) return <Button kind="secondary" disabled label={t.own} />;
  if (clip.owned) return <Button label={t.openStudio} onPress={() => router.push(`/studio/${clip.id}`)} />;
  if (ready.length === 0) {
    return (
      <Notice
        icon={Hourglass}
        title={t.uploading}
        text={clip.verdict === 'me' ? t.willTell : t.uploadingHint}
      />
    );
  }
  const leftOut = tile.clips.filter((each) => isForSale(each) && each.verdict === 'me' && !each.inBasket);
  return (
    <>
      {signedIn && tile.clips.length === 1 ? (
        <BuyButton clips={ready} />
      ) : (
        <Button
          label={t.buyFor(ready.length, format.yen(totalJpy(ready)))}
          onPress={() => onReview('tile')}
        />
      )}
      {ready.length > 1 && clip.buyable && (
        <Button
          kind="plain"
          label={t.buyOnlyThis(format.yen(clip.priceJpy))}
          onPress={() => onReview('clip')}
        />
      )}
      {leftOut.length > 0 && (
        <Button kind="plain" label={t.addToBasket} onPress={() => setInBasket(leftOut, true)} />
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  // A swipe may start on the words where they lie over the picture.
  facts: { pointerEvents: 'box-none' },
  firstLine: { rowGap: 0, pointerEvents: 'box-none' },
  words: { pointerEvents: 'none' },
  grow: { flex: 1 },
  price: { marginLeft: 'auto', pointerEvents: 'none' },
  verdict: { flex: 1, minWidth: 104, minHeight: 52, paddingHorizontal: space.xs },
  stack: { gap: space.xs },
  member: {
    width: 72,
    height: TARGET,
    overflow: 'hidden',
    borderRadius: radius.sm,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  chosenMember: { borderColor: colors.ink },
}));
