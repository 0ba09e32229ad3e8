import { router } from 'expo-router';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import type { ReactNode } from 'react';
import type { LoggedSession } from '@/features/sessions';
import { useSpot } from '@/features/spots';
import { WaveStats } from '@/features/waves';
import { useStrings } from '@/platform/i18n';
import { Chip } from '@/ui/choices';
import { Column, Row } from '@/ui/layout';
import { Bone, Skeleton } from '@/ui/skeleton';
import { Tap } from '@/ui/tap';
import { Text } from '@/ui/text';
import { space, themedStyles } from '@/ui/theme';
import { OwnPictures } from './own-pictures';
import { SessionMarks } from './session-marks';
import { findClips } from './session-links';
import { strings } from './strings';
import { useSessionTimes } from './use-session-times';

export function SessionRow({ session }: { session: LoggedSession }): ReactNode {
  const t = useStrings(strings);
  const styles = useStyles();
  const { when, length } = useSessionTimes(session);
  const { id, spotId, board, note, waveTotals, clips, clipCount } = session;
  return (
    <Column role="article" gap="md" style={styles.row}>
      <Tap onPress={() => router.push(`/sessions/${id}`)} style={styles.facts}>
        <Text kind="small" color="muted">
          {board ? `${when} · ${board}` : when}
        </Text>
        <Row wrap align="baseline" justify="space-between">
          <Text kind="title" style={styles.name}>
            {useSpot(spotId)?.label}
          </Text>
          <Text kind="title" color="sea">
            {length}
          </Text>
        </Row>
        {waveTotals && <WaveStats totals={waveTotals} />}
        <SessionMarks session={session} />
        {note ? <Text numberOfLines={3}>{note}</Text> : null}
      </Tap>
      <OwnPictures clips={clips} />
      {clips.length === 0 && clipCount > 0 && (
        <Row>
          <Chip icon={Clapperboard} label={t.findYourself(clipCount)} onPress={() => findClips(id)} />
        </Row>
      )}
    </Column>
  );
}

export function SessionRowsSkeleton(): ReactNode {
  const styles = useStyles();
  return (
    <Skeleton>
      {[0, 1, 2].map((row) => (
        <Column key={row} gap="md" style={styles.row}>
          <Bone width="60%" height={16} />
          <Bone width="40%" height={22} />
        </Column>
      ))}
    </Skeleton>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { paddingVertical: space.lg, borderBottomWidth: 1, borderColor: colors.line },
  facts: { gap: space.xs },
  name: { flexShrink: 1 },
}));
