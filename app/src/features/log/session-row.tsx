import { MINUTE_MS } from '@surf/core/common';
import { sessionLengthMs } from '@surf/core/sessions';
import { router } from 'expo-router';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { LoggedSession } from '@/features/sessions';
import { useSpot } from '@/features/spots';
import { useFormat } from '@/platform/format';
import { useStrings } from '@/platform/i18n';
import { Badge } from '@/ui/feedback';
import { Column, Row } from '@/ui/layout';
import { Bone, Skeleton } from '@/ui/skeleton';
import { Tap } from '@/ui/tap';
import { Text } from '@/ui/text';
import { space, themedStyles, useColors } from '@/ui/theme';
import { ThumbRow } from '@/ui/thumb-row';
import { strings } from './strings';

export function SessionRow({ session }: { session: LoggedSession }): ReactNode {
  const t = useStrings(strings);
  const styles = useStyles();
  const colors = useColors();
  const format = useFormat();
  const spot = useSpot(session.spotId);
  const { startAt, endAt, rating, note, unsent, autoClosed } = session;
  const minutes = Math.round(sessionLengthMs(session, new Date()) / MINUTE_MS);
  const clock = (time: string): string => format.time(time, spot?.timeZone);
  return (
    <Column role="article" gap="md" style={styles.row}>
      <Tap onPress={() => router.push(`/sessions/${session.id}`)} style={styles.facts}>
        <Text kind="small" color="muted">
          {format.day(startAt, spot?.timeZone)} · {clock(startAt)}–{endAt && clock(endAt)}
        </Text>
        <Row wrap align="baseline" justify="space-between">
          <Text kind="title" style={styles.name}>
            {spot?.label}
          </Text>
          <Text kind="title" color="sea">
            {t.length(Math.floor(minutes / 60), minutes % 60)}
          </Text>
        </Row>
        {(rating !== null || !endAt || unsent || autoClosed) && (
          <Row wrap>
            {rating !== null && (
              <View role="img" aria-label={t.rated(rating)} style={styles.stars}>
                {Array.from({ length: rating }, (_, index) => (
                  <Star key={index} size={15} color={colors.sea} fill={colors.sea} />
                ))}
              </View>
            )}
            {!endAt && <Badge tone="good" label={t.inTheWater} />}
            {unsent && <Badge tone="warning" label={t.unsent} />}
            {autoClosed && <Badge label={t.autoClosed} />}
          </Row>
        )}
        {note ? <Text numberOfLines={3}>{note}</Text> : null}
      </Tap>
      <ThumbRow
        sample={session}
        label={t.clip}
        onPress={(clipId) =>
          clipId
            ? router.push(`/preview/${clipId}`)
            : router.navigate({ pathname: '/clips', params: { show: 'matches', session: session.id } })
        }
      />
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
  stars: { flexDirection: 'row', gap: 2 },
}));
