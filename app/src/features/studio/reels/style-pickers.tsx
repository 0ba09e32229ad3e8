import { lookSchema, reelShapeSchema, reelZoomSchema, type ReelStyle } from '@surf/core/studio';
import Snail from 'lucide-react-native/icons/snail';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '@/platform/i18n';
import { Chip, Segmented } from '@/ui/choices';
import { Row } from '@/ui/layout';
import { SignedImage } from '@/ui/signed-image';
import { Tap } from '@/ui/tap';
import { Text } from '@/ui/text';
import { radius, space, themedStyles, useIsCramped } from '@/ui/theme';
import { LetteringChoice } from '../pickers/lettering-choice';
import { LookLayers } from '../stage/look-layers';
import { strings as studioStrings } from '../strings';
import { strings } from './strings';

interface Props {
  style: ReelStyle;
  thumbUrl: string | null;
  /** With nobody to follow, the clip is either whole or fills the reel. */
  follows: boolean;
  onChange: (changes: Partial<ReelStyle>) => void;
}

function Looks({ style, thumbUrl, onChange }: Props): ReactNode {
  const styles = useStyles();
  const t = useStrings(studioStrings);
  const width = useIsCramped() ? '33.3%' : '16.6%';
  return (
    <View role="radiogroup" aria-label={t.look} style={styles.looks}>
      {lookSchema.options.map((look) => (
        <Tap
          key={look}
          role="radio"
          aria-checked={look === style.look}
          onPress={() => onChange({ look })}
          style={{ width }}
        >
          <View style={[styles.ring, look === style.look && styles.chosen]}>
            <View style={styles.tile}>
              <LookLayers look={look}>
                <SignedImage url={thumbUrl} style={StyleSheet.absoluteFill} />
              </LookLayers>
            </View>
          </View>
          <Text kind="tiny" center color={look === style.look ? 'ink' : 'muted'}>
            {t.looks[look]}
          </Text>
        </Tap>
      ))}
    </View>
  );
}

export function StylePickers(props: Props): ReactNode {
  const { style, follows, onChange } = props;
  const t = useStrings(strings);
  const zooms = follows
    ? reelZoomSchema.options.map((value) => ({ value, label: t.zooms[value] }))
    : ([
        { value: 'normal', label: t.whole },
        { value: 'tight', label: t.filled },
      ] as const);
  return (
    <>
      <Row wrap>
        <Chip
          icon={Snail}
          label={t.slow}
          selected={style.slow}
          onPress={() => onChange({ slow: !style.slow })}
        />
        <Chip
          icon={Video}
          label={t.credit}
          selected={style.credit}
          onPress={() => onChange({ credit: !style.credit })}
        />
      </Row>
      <Segmented
        label={t.shape}
        options={reelShapeSchema.options.map((value) => ({ value, label: value }))}
        value={style.shape}
        onChange={(shape) => onChange({ shape })}
      />
      <Segmented
        label={t.zoom}
        options={[...zooms]}
        value={follows || style.zoom === 'tight' ? style.zoom : 'normal'}
        onChange={(zoom) => onChange({ zoom })}
      />
      <Looks {...props} />
      <LetteringChoice value={style.lettering} onChange={(lettering) => onChange({ lettering })} />
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  looks: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.sm },
  ring: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: radius.md },
  chosen: { borderColor: colors.ink },
  tile: { aspectRatio: 1, borderRadius: radius.md - 4, overflow: 'hidden' },
}));
