import FolderOpen from 'lucide-react-native/icons/folder-open';
import Images from 'lucide-react-native/icons/images';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStrings } from '@/platform/i18n';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { Seascape } from '@/ui/seascape';
import { Text } from '@/ui/text';
import { radius, space, themedStyles } from '@/ui/theme';
import { canChooseFolder, canRecord, chooseFolder, chooseVideos, recordVideo } from './device/picker';
import { ReadingProgress } from './review/reading-progress';
import { strings } from './strings';
import type { Intake } from './use-intake';

/** `quiet` leaves the eye to the uploads that are under way. */
export function ChooserButtons({ intake, quiet }: { intake: Intake; quiet?: boolean }): ReactNode {
  const t = useStrings(strings);
  const styles = useStyles();
  const other = { kind: 'secondary', style: styles.button } as const;
  return (
    <Column gap="sm">
      <Row wrap>
        <Button
          kind={quiet ? 'secondary' : 'primary'}
          style={styles.button}
          icon={Images}
          label={intake.hovering ? t.dropNow : t.chooseVideos}
          busy={intake.busy}
          onPress={() => intake.take(chooseVideos())}
        />
        {canChooseFolder && (
          <Button
            {...other}
            icon={FolderOpen}
            label={t.chooseFolder}
            onPress={() => intake.take(chooseFolder())}
          />
        )}
        {canRecord && (
          <Button {...other} icon={Video} label={t.record} onPress={() => intake.take(recordVideo())} />
        )}
      </Row>
      <ReadingProgress />
    </Column>
  );
}

export function ChooserCard({ intake }: { intake: Intake }): ReactNode {
  const t = useStrings(strings);
  const styles = useStyles();
  return (
    <View style={[styles.card, intake.hovering && styles.hovered]}>
      <View style={styles.picture}>
        <Seascape />
      </View>
      <Column gap="lg" style={styles.body}>
        <Column gap="xs">
          <Text kind="title">{canChooseFolder ? t.dropTitle : t.phoneTitle}</Text>
          <Text kind="small" color="muted">
            {t.pitch}
          </Text>
        </Column>
        <ChooserButtons intake={intake} />
      </Column>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  button: { flexGrow: 1, flexShrink: 1 },
  card: { borderRadius: radius.lg, overflow: 'hidden', backgroundColor: colors.surface },
  hovered: { outlineWidth: 3, outlineStyle: 'dashed', outlineColor: colors.sea },
  picture: { aspectRatio: 2 },
  body: { padding: space.lg },
}));
