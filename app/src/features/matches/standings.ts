import type { Standing } from '@surf/core/matches';
import { useQueries, useQuery } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { api, queries } from '@/platform/api';
import { useIsSignedIn } from '@/platform/sign-in-state';
import { refreshStandings } from './verdicts';

const POLL_MS = 5000;

/** Digests that change with the surfer's matches, and with their marks on any device. */
export function useDigests(polling: boolean): { version?: string; marks?: string } {
  const enabled = useIsSignedIn() && polling;
  const options = { enabled, refetchInterval: POLL_MS, meta: { transient: true }, gcTime: 0 };
  return useQuery(queries.matches.version.queryOptions(options)).data ?? {};
}

/** By a clip's id: how it stood when asked for, and its place in its session. */
export type Standings = Map<string, { standing: Standing; rank: number; askedAt: number }>;

const byClip = (results: { data?: { askedAt: number; items: Standing[] } }[]): Standings =>
  new Map(
    results.flatMap(({ data }) =>
      data
        ? data.items.map(
            (standing, rank) => [standing.id, { standing, rank, askedAt: data.askedAt }] as const,
          )
        : [],
    ),
  );

/**
 * A mark reorders its session. Fetching the pages again for each would be slow on a beach, so this fetches only the order,
 * for the sessions in `watched`. What it has of the others stays until they are watched again.
 */
export function useStandings(watched: string[], digest: string | undefined): Standings {
  const [known, setKnown] = useState(watched);
  if (watched.some((id) => !known.includes(id))) setKnown([...new Set([...known, ...watched])]);

  const seen = useRef(digest);
  useEffect(() => {
    if (seen.current !== undefined && digest !== seen.current) refreshStandings();
    seen.current = digest;
  }, [digest]);

  return useQueries({
    queries: known.map((id) => ({
      queryKey: queries.matches.standings.key({ input: { id } }),
      queryFn: async () => ({ askedAt: Date.now(), ...(await api.matches.standings({ id })) }),
      enabled: watched.includes(id),
      meta: { transient: true },
      gcTime: 0,
    })),
    combine: byClip,
  });
}
