import type { KitColour, Offer } from '@surf/core/matches';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStrings } from '@/platform/i18n';
import { Chip } from '@/ui/choices';
import { ListRow } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { radius, themedStyles, useColors } from '@/ui/theme';
import { strings } from '../strings';

const SWATCHES: Record<KitColour, string> = {
  black: '#15171A',
  grey: '#8A9096',
  white: '#FFFFFF',
  red: '#D0342C',
  orange: '#EE8434',
  yellow: '#F2CB3A',
  green: '#3F9B58',
  blue: '#2F7FD0',
  purple: '#7E4BA6',
  pink: '#E987B0',
};

interface Props {
  part: 'wetsuit' | 'board';
  clips: Offer[];
  chosen: KitColour | undefined;
  onChoose: (colour: KitColour | undefined) => void;
}

/** Offers the colours that these clips have, the commonest first. */
export function KitFilter({ part, clips, chosen, onChoose }: Props): ReactNode {
  const styles = useStyles();
  const t = useStrings(strings);
  const { sea } = useColors();
  const [open, setOpen] = useState(false);
  if (!chosen && !clips.some(({ colours }) => colours[part].length > 0)) return null;

  const counts = new Map<KitColour, number>();
  for (const { colours } of open ? clips : [])
    for (const colour of colours[part]) counts.set(colour, (counts.get(colour) ?? 0) + 1);
  const choice = (colour?: KitColour) => ({
    trailing: colour === chosen && <Check size={20} color={sea} />,
    onPress() {
      setOpen(false);
      onChoose(colour);
    },
  });
  return (
    <>
      <Chip
        label={chosen ? `${t[part]} · ${t.colours[chosen]}` : t[part]}
        selected={!!chosen}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={t.colourOf(t[part])} onClose={() => setOpen(false)}>
          <View>
            <ListRow title={t.anyColour} {...choice()} />
            {[...counts]
              .sort((a, b) => b[1] - a[1])
              .map(([colour, count]) => (
                <ListRow
                  key={colour}
                  leading={<View style={[styles.swatch, { backgroundColor: SWATCHES[colour] }]} />}
                  title={t.colours[colour]}
                  detail={t.clipCount(count)}
                  {...choice(colour)}
                />
              ))}
          </View>
          <Text kind="small" color="muted">
            {t.coloursAreGuessed}
          </Text>
        </Sheet>
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  swatch: { width: 32, height: 32, borderRadius: radius.round, borderWidth: 1, borderColor: colors.muted },
}));
