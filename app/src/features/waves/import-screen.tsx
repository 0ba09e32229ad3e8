import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStrings } from '@/platform/i18n';
import { useIsOnline } from '@/platform/query-client';
import { showToast } from '@/platform/toast';
import { Button } from '@/ui/button';
import { Notice, ProgressBar } from '@/ui/feedback';
import { Column, Section } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { health } from './health';
import { HealthSection } from './health-section';
import { OutcomeNotice } from './outcome-notice';
import { sendFile, type Outcome } from './send-track';
import { strings } from './strings';
import { chooseTrackFiles, type TrackFile } from './track-files';

export function ImportScreen(): ReactNode {
  const t = useStrings(strings);
  const online = useIsOnline();
  const [results, setResults] = useState<{ title: string; outcome: Outcome }[]>([]);
  const sending = useMutation({
    async mutationFn(files: TrackFile[]) {
      setResults([]);
      for (const file of files) {
        const outcome = await sendFile(file);
        setResults((earlier) => [...earlier, { title: file.name, outcome }]);
        if (files.length === 1 && 'imported' in outcome) return outcome.imported;
      }
      return null;
    },
  });
  async function choose(): Promise<void> {
    const files = await chooseTrackFiles();
    if (files.length === 0) return;
    sending.mutate(files, {
      onSuccess(only) {
        if (!only) return;
        router.dismissTo(`/sessions/${only.sessionId}`);
        showToast(t.found(only.waves.filter(({ struckOut }) => !struckOut).length));
      },
    });
  }
  return (
    <Screen
      title={t.importTrack}
      footer={
        <Button
          icon={FileUp}
          label={t.chooseFiles}
          busy={sending.isPending}
          disabled={!online}
          onPress={() => void choose()}
        />
      }
    >
      <Column gap="sm">
        <Text kind="display">{t.pitch}</Text>
        <Text color="muted">{t.pitchBody}</Text>
      </Column>
      {sending.isPending && (
        <Column gap="sm">
          <Text kind="strong">{t.finding}</Text>
          <ProgressBar label={t.finding} fraction={(results.length + 0.5) / sending.variables.length} />
        </Column>
      )}
      {results.map((result, index) => (
        <OutcomeNotice key={index} {...result} />
      ))}
      {health && <HealthSection health={health} />}
      <Section title={t.fromFile}>
        <View>
          {t.exports.map(([title, detail]) => (
            <ListRow key={title} title={title} detail={detail} />
          ))}
        </View>
      </Section>
      <Notice icon={Lock} text={t.private} />
    </Screen>
  );
}
