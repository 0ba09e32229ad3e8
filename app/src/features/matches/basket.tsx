import { totalJpy, type Offer } from '@surf/core/matches';
import { MAX_CHECKOUT_CLIPS } from '@surf/core/purchases';
import { useIsFocused } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Hourglass from 'lucide-react-native/icons/hourglass';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { BuyButton } from '@/features/purchases';
import { useSpot } from '@/features/spots';
import { useFormat } from '@/platform/format';
import { useStrings } from '@/platform/i18n';
import { IconButton } from '@/ui/button';
import { Notice } from '@/ui/feedback';
import { useFilmerName } from '@/ui/filmer-name';
import { Column, Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';
import { SignedImage } from '@/ui/signed-image';
import { Tap } from '@/ui/tap';
import { Text } from '@/ui/text';
import { radius, space, themedStyles, useColors, useIsCramped } from '@/ui/theme';
import { Savings, useSavingLabel } from './session-prices';
import { SignInFirst } from './sign-in-first';
import { strings } from './strings';
import { setInBasket } from './verdicts';
import { WhatIsBought } from './what-is-bought';

function BasketRow({ clip }: { clip: Offer }): ReactNode {
  const styles = useStyles();
  const t = useStrings(strings);
  const format = useFormat();
  const filmer = useFilmerName()(clip.filmer);
  const time = format.dayAndTime(clip.recordedStart, useSpot(clip.spotId)?.timeZone);
  return (
    <ListRow
      leading={<SignedImage url={clip.thumbUrl} style={styles.thumb} />}
      title={format.yen(clip.priceJpy)}
      detail={`${time}\n${clip.buyable ? filmer : t.uploading}`}
      trailing={
        clip.inBasket && (
          <IconButton icon={X} label={t.remove(time)} onPress={() => setInBasket([clip], false)} />
        )
      }
    />
  );
}

/** Lists the clips and buys, in one checkout, those whose originals have arrived. */
export function BasketSheet({ clips, onClose }: { clips: Offer[]; onClose: () => void }): ReactNode {
  const t = useStrings(strings);
  const ready = clips.filter((clip) => clip.buyable);
  // On a phone the checkout screen opens under a sheet that is left up.
  if (!useIsFocused()) return null;
  return (
    <Sheet title={`${t.basket} · ${t.clipCount(clips.length)}`} onClose={onClose}>
      <View>
        {clips.map((clip) => (
          <BasketRow key={clip.id} clip={clip} />
        ))}
      </View>
      <WhatIsBought clips={clips} />
      <Savings clips={ready.slice(0, MAX_CHECKOUT_CLIPS)} />
      {ready.length < clips.length && <Notice icon={Hourglass} title={t.uploading} text={t.willTell} />}
      {ready.length > MAX_CHECKOUT_CLIPS && <Notice text={t.oneCheckout(MAX_CHECKOUT_CLIPS)} />}
      <SignInFirst reason={t.signInToBuy}>
        {ready.length > 0 && <BuyButton clips={ready.slice(0, MAX_CHECKOUT_CLIPS)} />}
      </SignInFirst>
    </Sheet>
  );
}

/** Floats over the grid once a clip is marked Me. */
export function BasketBar({ clips }: { clips: Offer[] }): ReactNode {
  const styles = useStyles();
  const t = useStrings(strings);
  const format = useFormat();
  const colors = useColors();
  const cramped = useIsCramped();
  const saving = useSavingLabel(clips);
  const [open, setOpen] = useState(false);
  if (open && clips.length === 0) setOpen(false);
  if (clips.length === 0) return null;
  return (
    <View pointerEvents="box-none" style={styles.dock}>
      <Tap onPress={() => setOpen(true)} style={styles.bar}>
        {!cramped && (
          <Row style={styles.faces}>
            {clips.slice(-3).map((clip) => (
              <SignedImage key={clip.id} url={clip.thumbUrl} style={styles.face} />
            ))}
          </Row>
        )}
        <Column grow>
          <Text kind="strong" color="onAccent">
            {t.basket} · {t.clipCount(clips.length)}
          </Text>
          {saving && (
            <Text kind="small" color="onAccent">
              {saving}
            </Text>
          )}
        </Column>
        <Text kind="strong" color="onAccent">
          {format.yen(totalJpy(clips))}
        </Text>
        {!cramped && <ChevronRight size={20} color={colors.onAccent} />}
      </Tap>
      {open && <BasketSheet clips={clips} onClose={() => setOpen(false)} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  thumb: { width: 96, height: 64, borderRadius: radius.sm },
  dock: { position: 'absolute', left: space.md, right: space.md, bottom: space.md, alignItems: 'center' },
  bar: {
    width: '100%',
    maxWidth: 440,
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.sm,
    borderRadius: 16,
    backgroundColor: colors.accent,
    boxShadow: '0 6px 20px rgba(4, 14, 19, 0.35)',
  },
  faces: { gap: 0, paddingRight: 26 },
  face: {
    width: 44,
    height: 44,
    marginRight: -24,
    borderRadius: 11,
    borderWidth: 2,
    borderColor: colors.accent,
  },
}));
