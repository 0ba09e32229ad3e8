import { DAY_MS, plusMs } from '@surf/core/common';
import type { SessionPage } from '@surf/core/log';
import { totalsOfWaves } from '@surf/core/waves';
import { router } from 'expo-router';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Pencil from 'lucide-react-native/icons/pencil';
import Watch from 'lucide-react-native/icons/watch';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { CleanupRow } from '@/features/art/cleanups';
import type { LoggedSession } from '@/features/sessions';
import { NobodyFilmed } from '@/features/filmers';
import { SessionTide } from '@/features/forecasts';
import { useSpot } from '@/features/spots';
import { DeleteTrack, useUnsentApplied, WaveMap, WaveRow, WaveStats, WaveTimeline } from '@/features/waves';
import { useStrings } from '@/platform/i18n';
import { useNow } from '@/platform/use-now';
import { Button, IconButton } from '@/ui/button';
import { Stat } from '@/ui/feedback';
import { Column, Row, Section, Split } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { findClips, openClip } from '../session-links';
import { SessionMarks } from '../session-marks';
import { useSessionTimes } from '../use-session-times';
import { Conditions } from './conditions';
import { Hero } from './hero';
import { strings } from './strings';

interface Props {
  session: LoggedSession;
  details: Pick<SessionPage, 'tracks' | 'waves' | 'wind'>;
  /** Stands in for the waves of a session that has some, while they cannot be shown. */
  missing: ReactNode;
}

const edit = ({ id }: LoggedSession): void => router.push(`/sessions/${id}/edit`);

function Diary({ session }: Pick<Props, 'session'>): ReactNode {
  const t = useStrings(strings);
  const { length } = useSessionTimes(session);
  const { board, note, rating } = session;
  return (
    <Column gap="md">
      <Row wrap gap="xl" align="flex-start">
        <Stat label={t.inWater} value={length} />
        {board ? (
          <View style={{ flexShrink: 1 }}>
            <Stat label={t.board} value={board} />
          </View>
        ) : null}
      </Row>
      <SessionMarks session={session} />
      {note ? <Text>{note}</Text> : null}
      {!board && !note && rating === null && (
        <Button kind="secondary" icon={Pencil} label={t.addDetails} onPress={() => edit(session)} />
      )}
    </Column>
  );
}

export function SessionView({ session, details, missing }: Props): ReactNode {
  const t = useStrings(strings);
  const spot = useSpot(session.spotId);
  const timeZone = spot?.timeZone;
  const { when } = useSessionTimes(session);
  const { tracks, waves } = useUnsentApplied(details);
  const [tappedId, choose] = useState<string>();
  const ridden = waves.filter(({ struckOut }) => !struckOut);
  const longestFirst = [...ridden].sort((a, b) => b.distanceM - a.distanceM);
  const chosen = ridden.find(({ id }) => id === tappedId) ?? longestFirst[0];
  const [first, last] = [tracks[0], tracks.at(-1)];
  const totals = first ? totalsOfWaves(ridden) : missing ? session.waveTotals : null;
  const [best] = session.clips;
  const isRecent = useNow(60_000) < plusMs(session.endAt ?? session.startAt, DAY_MS / 2);

  const summary = (
    <>
      {best && <Hero clip={best} />}
      {totals && <WaveStats large totals={totals} />}
      <Diary session={session} />
      {session.clipCount > 0 && (
        <Button
          kind={best ? 'secondary' : 'primary'}
          icon={Clapperboard}
          label={t.seeClips(session.clipCount)}
          onPress={() => findClips(session.id)}
        />
      )}
      {session.clipCount === 0 && session.state === 'closed' && !session.unsent && (
        <NobodyFilmed spotId={session.spotId} />
      )}
      {spot && <Conditions wind={details.wind} spot={spot} />}
      {spot && <SessionTide spot={spot} startAt={session.startAt} endAt={session.endAt} />}
      {isRecent && <CleanupRow />}
    </>
  );
  const track = first && last && (
    <Column gap="lg">
      <WaveMap tracks={tracks} waves={ridden} chosenId={chosen?.id} />
      {chosen && (
        <WaveTimeline
          startAt={first.startAt}
          endAt={last.endAt}
          timeZone={timeZone}
          waves={ridden}
          chosenId={chosen.id}
          onChoose={choose}
        />
      )}
      {waves.length === 0 ? (
        <Text color="muted">{t.noRides}</Text>
      ) : (
        <Section title={t.waveByWave}>
          <View role="list">
            {waves.map((wave) => (
              <WaveRow
                key={wave.id}
                wave={wave}
                number={ridden.indexOf(wave) + 1}
                timeZone={timeZone}
                chosen={wave === chosen}
                onChoose={() => choose(wave.id)}
                onOpenClip={openClip}
              />
            ))}
          </View>
        </Section>
      )}
      <DeleteTrack tracks={tracks} />
    </Column>
  );
  return (
    <Screen
      title={spot?.label ?? t.session}
      subtitle={when}
      width={totals ? 'split' : 'narrow'}
      actions={<IconButton icon={Pencil} label={t.edit} onPress={() => edit(session)} />}
    >
      {totals ? (
        <Split>
          {summary}
          {track ?? missing}
        </Split>
      ) : (
        <>
          {summary}
          <ListRow
            icon={Watch}
            title={t.addTrack}
            detail={t.addTrackDetail}
            onPress={() => router.push('/import')}
          />
        </>
      )}
    </Screen>
  );
}
