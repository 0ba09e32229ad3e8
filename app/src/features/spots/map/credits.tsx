import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { useStrings } from '@/platform/i18n';
import { Row } from '@/ui/layout';
import { Tap } from '@/ui/tap';
import { Text } from '@/ui/text';
import { radius, space, themedStyles } from '@/ui/theme';
import { strings } from '../strings';

/** The links that the map's sources ask for. */
export function MapCredits({ mapbox }: { mapbox: boolean }): ReactNode {
  const t = useStrings(strings);
  const styles = useStyles();
  const credits = {
    ...(mapbox && { '© Mapbox': 'https://www.mapbox.com/about/maps/' }),
    '© OpenStreetMap': 'https://www.openstreetmap.org/copyright',
    ...(mapbox && { [t.improveMap]: 'https://www.mapbox.com/map-feedback/' }),
  };
  return (
    <Row wrap style={styles.credits}>
      {Object.entries(credits).map(([label, url]) => (
        <Tap key={url} role="link" hitSlop={space.lg} onPress={() => void Linking.openURL(url)}>
          <Text kind="tiny" color="muted">
            {label}
          </Text>
        </Tap>
      ))}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  credits: {
    position: 'absolute',
    left: space.sm,
    bottom: space.sm,
    maxWidth: '90%',
    rowGap: 0,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radius.sm,
    backgroundColor: colors.surface,
  },
}));
