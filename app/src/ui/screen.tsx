import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStrings } from '@/platform/i18n';
import { useIsOnline } from '@/platform/query-client';
import { IconButton } from './button';
import { Column, Row } from './layout';
import { usePageTitle } from './page-title';
import { uiStrings } from './strings';
import { Text } from './text';
import { contentWidth, space, TARGET, themedStyles, useIsCramped, useIsWide } from './theme';

/** Goes back, or home when this screen was opened from a link. */
export const goBack = (): void => goBackOr('/');
export const goBackOr = (home: string): void => (router.canGoBack() ? router.back() : router.replace(home));

interface Props {
  title: string;
  subtitle?: string;
  /** A tab's screen has a large title and no way back. */
  tab?: boolean;
  /** Where Back leads when there is nothing to go back to. */
  home?: string;
  /** Icon buttons beside the title. */
  actions?: ReactNode;
  /** Stays in view under the content: the place for the main action. */
  footer?: ReactNode;
  /** For content that scrolls by itself or runs edge to edge: no scrolling and no padding. */
  fill?: boolean;
  /** `split` is for content in a `Split`: wide only where its parts stand side by side. */
  width?: keyof typeof contentWidth | 'split';
  children: ReactNode;
}

export function Screen({
  title,
  subtitle,
  tab,
  home = '/',
  actions,
  footer,
  fill,
  width = 'narrow',
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const t = useStrings(uiStrings);
  const insets = useSafeAreaInsets();
  const online = useIsOnline();
  const cramped = useIsCramped();
  const wide = useIsWide();
  usePageTitle(title);
  const maxWidth = { ...contentWidth, split: contentWidth[wide ? 'wide' : 'narrow'] }[width];
  const column = { width: '100%', maxWidth, alignSelf: 'center' } as const;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View
        role="main"
        style={[
          styles.screen,
          {
            paddingTop: insets.top,
            // The tab bar clears the edge that it lies on.
            paddingBottom: tab && !wide ? 0 : insets.bottom,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
        ]}
      >
        {!online && (
          <Text kind="label" color="warning" center role="status" style={styles.offline}>
            {t.offline}
          </Text>
        )}
        <Row
          gap="xs"
          wrap={cramped}
          justify="flex-end"
          style={[column, styles.header, tab && styles.tabHeader]}
        >
          {!tab && <IconButton icon={ChevronLeft} label={t.back} onPress={() => goBackOr(home)} />}
          <Column grow style={styles.titles}>
            <Text kind={cramped ? 'strong' : tab ? 'display' : 'title'} role="heading" aria-level={1}>
              {title}
            </Text>
            {subtitle ? (
              <Text kind="small" color="muted">
                {subtitle}
              </Text>
            ) : null}
          </Column>
          {actions}
        </Row>
        {fill ? (
          <View style={[column, styles.fill]}>{children}</View>
        ) : (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[column, styles.content]}
          >
            {children}
          </ScrollView>
        )}
        {footer ? (
          <Column gap="sm" style={styles.footer}>
            {footer}
          </Column>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.ground },
  header: { minHeight: 60, paddingHorizontal: space.xs, paddingTop: space.sm, paddingBottom: space.xs },
  tabHeader: { minHeight: 68, paddingLeft: space.lg, paddingTop: space.md },
  titles: { minWidth: TARGET },
  offline: { padding: space.xs, backgroundColor: `${colors.warning}1F` },
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: space.xl, padding: space.lg, paddingTop: space.sm },
  footer: {
    width: '100%',
    maxWidth: contentWidth.narrow,
    alignSelf: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
}));
