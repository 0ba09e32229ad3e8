import FolderOpen from 'lucide-react-native/icons/folder-open';
import Images from 'lucide-react-native/icons/images';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStrings } from '@/platform/i18n';
import { Button } from '@/ui/button';
import { ProgressBar } from '@/ui/feedback';
import { Column } from '@/ui/layout';
import { Seascape } from '@/ui/seascape';
import { Text } from '@/ui/text';
import { radius, space, themedStyles } from '@/ui/theme';
import { canChooseFolder, canRecord, chooseFolder, chooseVideos, recordVideo } from './device/picker';
import { useDraft } from './review/draft';
import { strings } from './strings';
import type { Intake } from './use-intake';

export function ReadingProgress(): ReactNode {
  const t = useStrings(strings);
  const reading = useDraft((draft) => draft.reading);
  if (!reading) return null;
  const label = t.reading(reading.done, reading.total);
  return (
    <Column gap="xs">
      <Text kind="small" color="muted">
        {label}
      </Text>
      <ProgressBar label={label} fraction={reading.done / reading.total} />
    </Column>
  );
}

/** `quiet` leaves the eye to the uploads that are under way. */
export function Chooser({ intake, quiet }: { intake: Intake; quiet: boolean }): ReactNode {
  const t = useStrings(strings);
  const styles = useStyles();
  return (
    <View style={[!quiet && styles.card, intake.hovering && styles.hovered]}>
      {!quiet && (
        <View style={styles.picture}>
          <Seascape />
        </View>
      )}
      <Column gap="sm" style={!quiet && styles.body}>
        {!quiet && (
          <Column gap="xs" style={styles.words}>
            <Text kind="title">
              {intake.hovering ? t.dropNow : canChooseFolder ? t.dropTitle : t.phoneTitle}
            </Text>
            <Text kind="small" color="muted">
              {t.pitch}
            </Text>
          </Column>
        )}
        <Button
          kind={quiet ? 'secondary' : 'primary'}
          icon={Images}
          label={t.chooseVideos}
          busy={intake.busy}
          onPress={() => intake.take(chooseVideos())}
        />
        {canChooseFolder && (
          <Button
            kind="secondary"
            icon={FolderOpen}
            label={t.chooseFolder}
            onPress={() => intake.take(chooseFolder())}
          />
        )}
        {canRecord && (
          <Button kind="secondary" icon={Video} label={t.record} onPress={() => intake.take(recordVideo())} />
        )}
        <ReadingProgress />
      </Column>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { borderRadius: radius.lg, overflow: 'hidden', backgroundColor: colors.surface },
  hovered: { outlineWidth: 3, outlineStyle: 'dashed', outlineColor: colors.sea },
  picture: { height: 150 },
  body: { padding: space.lg },
  words: { paddingBottom: space.sm },
}));
