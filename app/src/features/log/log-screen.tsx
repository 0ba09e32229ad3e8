import { useMutation } from '@tanstack/react-query';
import { router, useFocusEffect } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import Plus from 'lucide-react-native/icons/plus';
import Watch from 'lucide-react-native/icons/watch';
import Waves from 'lucide-react-native/icons/waves';
import { useCallback, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { RefusedWrites } from '@/features/offline';
import { useSessions } from '@/features/sessions';
import { api } from '@/platform/api';
import { useFormat } from '@/platform/format';
import { useStrings } from '@/platform/i18n';
import { shareFile } from '@/platform/share-file';
import { Button, IconButton } from '@/ui/button';
import { Column, Row, Section } from '@/ui/layout';
import { PagedList } from '@/ui/paged-list';
import { Screen } from '@/ui/screen';
import { EmptyState, Loaded } from '@/ui/states';
import { space, useIsWide } from '@/ui/theme';
import { LogSummary } from './log-summary';
import { SessionRow, SessionRowsSkeleton } from './session-row';
import { strings } from './strings';

async function exportCsv(): Promise<void> {
  const { fileName, csv } = await api.log.csv();
  await shareFile(fileName, 'text/csv', csv);
}

export function LogScreen(): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const wide = useIsWide();
  const [day, setDay] = useState<string>();
  const { sessions, query } = useSessions(day);
  const { refetch } = query;
  const csv = useMutation({ mutationFn: exportCsv });
  // Clips arrive long after their session, while this tab stays mounted.
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
  const add = (): void => router.push({ pathname: '/sessions/new', params: day ? { day } : {} });
  const importTrack = (): void => router.push('/import');
  const summary = <LogSummary day={day} onChooseDay={setDay} />;

  const list = (
    <PagedList
      query={query}
      data={sessions}
      renderItem={({ item }) => <SessionRow session={item} />}
      ListHeaderComponent={
        <Column gap="md">
          <RefusedWrites />
          {!wide && summary}
          {day && (
            <Section
              title={format.day(day, 'UTC')}
              action={<Button kind="plain" label={t.showAll} onPress={() => setDay(undefined)} />}
            />
          )}
        </Column>
      }
      ListEmptyComponent={
        <Loaded query={query} skeleton={<SessionRowsSkeleton />}>
          {() => (
            <EmptyState icon={Waves} title={day ? t.emptyDay : t.empty} body={t.emptyBody}>
              <Button label={t.addSession} onPress={add} />
              <Button kind="secondary" icon={Watch} label={t.importTrack} onPress={importTrack} />
            </EmptyState>
          )}
        </Loaded>
      }
    />
  );

  return (
    <Screen
      tab
      fill
      width="split"
      title={t.log}
      actions={
        sessions.length > 0 && (
          <Row gap="xs" style={styles.actions}>
            <IconButton
              icon={Download}
              label={t.exportCsv}
              disabled={csv.isPending}
              onPress={() => csv.mutate()}
            />
            <IconButton icon={Watch} label={t.importTrack} onPress={importTrack} />
            <IconButton kind="primary" icon={Plus} label={t.addSession} onPress={add} />
          </Row>
        )
      }
    >
      {wide ? (
        <Row grow align="stretch">
          <ScrollView style={styles.side} contentContainerStyle={styles.content}>
            {summary}
          </ScrollView>
          <Column grow>{list}</Column>
        </Row>
      ) : (
        list
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: space.xl },
  actions: { paddingRight: space.md },
  side: { width: 412, flexGrow: 0 },
});
