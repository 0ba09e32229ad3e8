import type { LucideIcon } from 'lucide-react-native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Compass from 'lucide-react-native/icons/compass';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { errorMessage, isRefusal } from '@/platform/errors';
import { useStrings } from '@/platform/i18n';
import { queryClient } from '@/platform/query-client';
import { Button } from './button';
import { Column } from './layout';
import { goBack } from './screen';
import { uiStrings } from './strings';
import { Text } from './text';
import { radius, space, themedStyles, useColors } from './theme';

interface EmptyProps {
  icon: LucideIcon;
  title: string;
  body?: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon: Icon, title, body, children }: EmptyProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Column gap="md" align="center" justify="center" style={styles.state}>
      <View style={styles.disc}>
        <Icon size={34} strokeWidth={1.6} color={colors.sea} />
      </View>
      <Text kind="title" center>
        {title}
      </Text>
      {body ? (
        <Text color="muted" center>
          {body}
        </Text>
      ) : null}
      {children ? (
        <Column gap="sm" style={styles.actions}>
          {children}
        </Column>
      ) : null}
    </Column>
  );
}

export function Loading(): ReactNode {
  const styles = useStyles();
  return (
    <ActivityIndicator
      size="large"
      aria-label={useStrings(uiStrings).loading}
      color={useColors().sea}
      style={styles.state}
    />
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => unknown }): ReactNode {
  const t = useStrings(uiStrings);
  // The link is at fault, so trying again cannot help.
  if (isRefusal(error) && (error.status === 404 || error.code === 'invalid_input')) {
    return (
      <EmptyState
        icon={Compass}
        title={t.missing}
        body={error.code === 'invalid_input' ? t.missingBody : error.message}
      >
        <Button kind="secondary" label={t.goBack} onPress={goBack} />
      </EmptyState>
    );
  }
  return (
    <EmptyState icon={TriangleAlert} title={t.failed} body={errorMessage(error)}>
      <Button kind="secondary" label={t.retry} onPress={() => void onRetry()} />
    </EmptyState>
  );
}

interface Loadable<Data> {
  data: Data | undefined;
  error: unknown;
  isPaused: boolean;
  refetch: () => unknown;
}

interface LoadedProps<Data> {
  query: Loadable<Data>;
  /** Shown while it loads, in place of a spinner. */
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Shows a query's data, cached or fresh, or else its loading, offline or error state. */
export function Loaded<Data>({ query, skeleton = <Loading />, children }: LoadedProps<Data>): ReactNode {
  const t = useStrings(uiStrings);
  if (query.data !== undefined) return children(query.data);
  if (query.isPaused) return <EmptyState icon={CloudOff} title={t.offline} body={t.offlineBody} />;
  // An outage fails the screen's other queries too, and most have no Retry of their own.
  const retry = (): void => {
    void query.refetch();
    void queryClient.refetchQueries(
      { type: 'active', predicate: ({ state }) => state.status === 'error' },
      { cancelRefetch: false },
    );
  };
  return query.error ? <ErrorState error={query.error} onRetry={retry} /> : skeleton;
}

const useStyles = themedStyles((colors) => ({
  state: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 400,
    paddingVertical: space.xxl,
    paddingHorizontal: space.lg,
  },
  disc: { padding: 20, borderRadius: radius.round, backgroundColor: colors.sunken },
  actions: { alignSelf: 'stretch', marginTop: space.sm },
}));
