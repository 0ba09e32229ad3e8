import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useToast } from '@/platform/toast';
import { createLayers } from './layers';
import { Row } from './layout';
import { Tap } from './tap';
import { Text } from './text';
import { radius, space, TARGET, themedStyles } from './theme';

const SHOWN_MS = 5000;
/** Wet hands need longer to reach Undo. */
const OFFERED_MS = 8000;
const dismiss = (): void => useToast.setState({ toast: null });

/** A sheet covers the root's host, so it brings its own; the newest host shows the toast. */
const useIsCovered = createLayers();

export function ToastHost(): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const covered = useIsCovered();
  const toast = useToast((state) => (covered ? null : state.toast));

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(dismiss, toast.actions.length > 0 ? OFFERED_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const act = (run: () => void): void => {
    dismiss();
    run();
  };
  return (
    <View pointerEvents="box-none" style={[styles.host, { top: top + space.sm }]}>
      <Row role="status" pointerEvents={toast.actions.length > 0 ? 'auto' : 'none'} style={styles.toast}>
        <Text kind="small" color="ground" style={styles.text}>
          {toast.text}
        </Text>
        {toast.actions.map(({ label, run }) => (
          <Tap key={label} onPress={() => act(run)} style={styles.action}>
            <Text kind="strong" color="ground">
              {label}
            </Text>
          </Tap>
        ))}
      </Row>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  host: { position: 'absolute', left: space.md, right: space.md, alignItems: 'center' },
  toast: {
    minHeight: TARGET,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    borderRadius: radius.md,
    backgroundColor: colors.ink,
  },
  text: { flexShrink: 1, paddingVertical: space.md },
  action: { minHeight: TARGET, paddingLeft: space.md, justifyContent: 'center' },
}));
