import type { Match } from '@surf/core/matches';
import { MAX_CHECKOUT_CLIPS } from '@surf/core/purchases';
import { spotName } from '@surf/core/spots';
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import { useCallback, useEffect, useMemo, useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { DemoOffer, useDemoIsArriving } from '@/features/demo';
import { NobodyFilmed } from '@/features/filmers';
import { useSessions } from '@/features/sessions';
import { useSpots } from '@/features/spots';
import { api, queries } from '@/platform/api';
import { useFormat } from '@/platform/format';
import { useLocale, useStrings } from '@/platform/i18n';
import { Button } from '@/ui/button';
import { EmptyState, Loaded } from '@/ui/states';
import type { Group } from './grid/entries';
import { GridSkeleton } from './grid/skeleton';
import { Gallery } from './lazy';
import { useOfferList, type OfferList } from './offers';
import { useDigests, useStandings, type Standings } from './standings';
import { strings } from './strings';
import { onJudging } from './verdicts';

/** Joins two lists that run newest session first. Near misses wait until the matches have reached their session. */
function useGroups(
  matches: OfferList<Match>,
  nearMisses: OfferList<Match>,
  standings: Standings,
  newBatches: string | undefined,
): Group[] {
  const t = useStrings(strings);
  const format = useFormat();
  const locale = useLocale();
  const spots = useSpots().data;
  return useMemo(() => {
    const reached = matches.complete ? '' : (matches.data?.at(-1)?.sessionStartAt ?? '');
    const sessions = new Map<string, { first: Match; clips: Match[]; nearMisses: Match[] }>();
    const add = (part: 'clips' | 'nearMisses', clip: Match & { isNew?: boolean }): void => {
      const session = sessions.get(clip.sessionId) ?? { first: clip, clips: [], nearMisses: [] };
      session[part].push(clip);
      sessions.set(clip.sessionId, session);
    };
    // A clip can move between two pages' fetches, and then comes twice.
    const once = (clips: Match[] = []): Match[] => [
      ...new Map(clips.map((clip) => [clip.id, clip])).values(),
    ];
    const rankOf = ({ id }: Match): number => standings.get(id)?.rank ?? Number.MAX_SAFE_INTEGER;
    const isNew = ({ batch }: Match): boolean => newBatches?.split('-').includes(batch) ?? false;
    for (const clip of once(matches.data).sort((a, b) => rankOf(a) - rankOf(b)))
      add('clips', isNew(clip) ? { ...clip, isNew: true } : clip);
    for (const clip of once(nearMisses.data)) if (clip.sessionStartAt >= reached) add('nearMisses', clip);

    return [...sessions.values()]
      .sort((a, b) => b.first.sessionStartAt.localeCompare(a.first.sessionStartAt))
      .map(({ first: { sessionId, sessionSpotId, sessionStartAt, sessionEndAt }, ...parts }) => {
        const spot = spots?.find(({ id }) => id === sessionSpotId);
        const timeZone = spot?.timeZone;
        const until = sessionEndAt ? format.time(sessionEndAt, timeZone) : t.now;
        const detail = `${format.dayAndTime(sessionStartAt, timeZone)} – ${until}`;
        return {
          ...parts,
          key: sessionId,
          timeZone,
          heading: { title: spot ? spotName(spot, locale) : t.clips, detail },
        };
      });
  }, [matches.data, matches.complete, nearMisses.data, standings, newBatches, spots, locale, format, t]);
}

const forgetSession = (): void => router.setParams({ session: undefined });

/** `?session=` scrolls to that session's clips, and `?new=` puts those batches first, as new. */
export function MightBeYou(): ReactNode {
  const t = useStrings(strings);
  const focused = useIsFocused();
  const demoIsArriving = useDemoIsArriving();
  const { session, new: newBatches } = useLocalSearchParams<{ session?: string; new?: string }>();
  const { version, marks } = useDigests(focused);
  const [onScreen, setOnScreen] = useState<string>();
  const [judgedIn, setJudgedIn] = useState<string>();
  const [firstMarks, setFirstMarks] = useState(marks);
  if (marks && !firstMarks) setFirstMarks(marks);
  // Until a mark changes, here or on another device, the pages have the order.
  const [moved, setMoved] = useState(false);
  if (!moved && (judgedIn || (firstMarks && marks && marks !== firstMarks))) setMoved(true);
  const watched = moved ? [...new Set([onScreen ?? [], judgedIn ?? []].flat())] : [];
  const standings = useStandings(watched, version && `${version} ${marks}`);
  const live = { version, standings, stored: true };
  const matches = useOfferList({
    ...live,
    key: queries.matches.list.key(),
    fetchPage: (page) => api.matches.list(page),
  });
  const nearMisses = useOfferList({
    ...live,
    key: queries.matches.nearMisses.key(),
    fetchPage: (page) => api.matches.nearMisses(page),
  });
  const picks = useOfferList({
    ...live,
    version: version && `${version} ${marks}`,
    key: queries.matches.picks.key(),
    fetchPage: () => api.matches.picks({ limit: MAX_CHECKOUT_CLIPS }),
  });
  const groups = useGroups(matches, nearMisses, standings, newBatches);
  useEffect(
    () =>
      onJudging(([clipId]) =>
        setJudgedIn(groups.find(({ clips }) => clips.some(({ id }) => id === clipId))?.key),
      ),
    [groups],
  );
  const [moreMatches, moreNearMisses] = [matches.loadMore, nearMisses.loadMore];
  const loadMore = useCallback(() => {
    moreMatches();
    moreNearMisses();
  }, [moreMatches, moreNearMisses]);

  const last = useSessions().sessions[0];
  const skeleton = <GridSkeleton headed />;
  const empty = (
    <ScrollView contentContainerStyle={{ flexGrow: 1 }}>
      <EmptyState icon={CirclePlay} title={t.empty} body={last ? undefined : t.emptyBody}>
        {last && <NobodyFilmed spotId={last.spotId} />}
        <DemoOffer />
        <Button kind="secondary" label={t.addSession} onPress={() => router.push('/sessions/new')} />
      </EmptyState>
    </ScrollView>
  );
  return (
    <Loaded query={matches} skeleton={skeleton}>
      {() => (
        <Gallery
          groups={groups}
          picks={picks.data}
          loadMore={loadMore}
          onGroup={setOnScreen}
          empty={demoIsArriving ? skeleton : empty}
          seek={session ? { key: session, onDone: forgetSession } : undefined}
        />
      )}
    </Loaded>
  );
}
