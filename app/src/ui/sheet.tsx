import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type ModalProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStrings } from '@/platform/i18n';
import { IconButton } from './button';
import { createLayers } from './layers';
import { Row } from './layout';
import { useHeldLayout, WIDE_FROM } from './page-size';
import { pressOnce } from './second-tap';
import { uiStrings } from './strings';
import { Text } from './text';
import { overFootage, radius, space, themedStyles, useIsCramped } from './theme';
import { ToastHost } from './toast-host';

interface Props {
  title: string;
  onClose: () => void;
  /** For content that scrolls by itself: a tall sheet with no scrolling of its own. */
  fill?: boolean;
  children: ReactNode;
}

/** Left to itself, a modal turns an iPhone upright. */
const ORIENTATIONS: ModalProps['supportedOrientations'] = ['portrait', 'portrait-upside-down', 'landscape'];

const useIsCovered = createLayers();

/** A short task over the current screen: from the bottom on a phone, centred on a laptop. Open while mounted. */
export function Sheet({ title, onClose, fill, children }: Props): ReactNode {
  const styles = useStyles();
  const t = useStrings(uiStrings);
  useHeldLayout();
  const wide = useWindowDimensions().width >= WIDE_FROM;
  const cramped = useIsCramped();
  const { top, bottom, left, right } = useSafeAreaInsets();
  // On the web a sheet under another loses its role, and would be read out as part of the page.
  const covered = useIsCovered();
  return (
    <Modal
      aria-hidden={covered}
      transparent
      supportedOrientations={ORIENTATIONS}
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.backdrop,
          wide && styles.centred,
          { paddingTop: top, paddingLeft: left, paddingRight: right },
        ]}
      >
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={(event) => pressOnce(event, onClose)}
        />
        <View
          style={[
            styles.sheet,
            wide && styles.dialog,
            fill && styles.tall,
            !wide && { paddingBottom: bottom },
          ]}
        >
          <Row style={styles.header}>
            <Text kind={cramped ? 'strong' : 'title'} role="heading" aria-level={2} style={styles.grow}>
              {title}
            </Text>
            <IconButton icon={X} label={t.close} onPress={onClose} />
          </Row>
          {fill ? (
            <View style={[styles.content, styles.grow]}>{children}</View>
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          )}
        </View>
        <ToastHost />
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', backgroundColor: overFootage.scrim },
  centred: { justifyContent: 'center' },
  sheet: {
    width: '100%',
    maxWidth: 520,
    maxHeight: '90%',
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    backgroundColor: colors.ground,
    // In the dark scheme nothing else parts it from the dimmed screen.
    boxShadow: `0 0 0 1px ${colors.line}`,
  },
  dialog: { borderRadius: radius.lg },
  tall: { height: '86%' },
  header: { padding: space.sm, paddingLeft: space.lg },
  grow: { flex: 1 },
  content: { gap: space.lg, padding: space.lg, paddingTop: space.xs },
}));
