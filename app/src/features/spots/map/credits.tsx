import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { openPage } from '@/platform/browser';
import { useStrings } from '@/platform/i18n';
import { Column, Row } from '@/ui/layout';
import { Tap } from '@/ui/tap';
import { Text } from '@/ui/text';
import { radius, space, themedStyles } from '@/ui/theme';
import mapboxLogo from '../../../../assets/mapbox-logo.svg';
import { strings } from '../strings';

/** The links and the logo that the map's sources ask for. */
export function MapCredits({ mapbox }: { mapbox: boolean }): ReactNode {
  const t = useStrings(strings);
  const styles = useStyles();
  const credits = {
    ...(mapbox && { '© Mapbox': 'https://www.mapbox.com/about/maps/' }),
    '© OpenStreetMap': 'https://www.openstreetmap.org/copyright',
    ...(mapbox && { [t.improveMap]: 'https://www.mapbox.com/map-feedback/' }),
  };
  return (
    <Column gap="xs" align="flex-start" style={styles.corner}>
      {mapbox && (
        <Tap role="link" aria-label="Mapbox" onPress={() => void openPage('https://www.mapbox.com/')}>
          <Image source={mapboxLogo} accessibilityLabel="" style={styles.logo} />
        </Tap>
      )}
      <Row wrap style={styles.credits}>
        {Object.entries(credits).map(([label, url]) => (
          <Tap key={url} role="link" hitSlop={space.lg} onPress={() => void openPage(url)}>
            <Text kind="tiny" color="muted">
              {label}
            </Text>
          </Tap>
        ))}
      </Row>
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  corner: {
    position: 'absolute',
    left: space.sm,
    bottom: space.sm,
    maxWidth: '90%',
    pointerEvents: 'box-none',
  },
  logo: { width: 88, height: 23 },
  credits: {
    maxWidth: '100%',
    rowGap: 0,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radius.sm,
    backgroundColor: colors.surface,
  },
}));
