import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAccount } from '@/features/accounts';
import { useStrings } from '@/platform/i18n';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { space } from '@/ui/theme';
import { saveFrame, type SaveRequest } from './saving/save-frame';
import { SavedSheet } from './saving/saved-sheet';
import { strings } from './strings';

interface Props {
  request: SaveRequest;
  /** False until the screen shows the very frame that is wanted. */
  exact: boolean;
}

export function Actions({ request, exact }: Props): ReactNode {
  const { crop, lettering } = request;
  const t = useStrings(strings);
  const tries = useAccount().data?.artTries;
  const saving = useMutation({ mutationFn: saveFrame, gcTime: 0 });
  const openArt = (): void => {
    const { clipId, timesMs } = request.source;
    const frameMs = Math.round(timesMs[request.index] ?? 0);
    router.push(`/art?clipId=${clipId}&frameMs=${frameMs}&crop=${crop}&lettering=${lettering}`);
  };
  return (
    <Row wrap align="stretch">
      <Button
        kind="secondary"
        icon={Sparkles}
        label={t.art(tries)}
        disabled={!exact}
        onPress={openArt}
        style={styles.button}
      />
      <Button
        icon={Download}
        label={t.saveFrame}
        disabled={!exact || (lettering !== 'none' && !request.recipe.caption)}
        busy={saving.isPending}
        onPress={() => saving.mutate(request)}
        style={styles.button}
      />
      {saving.data && <SavedSheet saved={saving.data} onClose={saving.reset} />}
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.md } });
