import type { PersistedClient } from '@tanstack/react-query-persist-client';

/** Browsers give a site about five million characters, and the outbox must always find room among them. */
const BUDGET_CHARS = 2_000_000;
const PAGES_KEPT = 5;

type Saved = PersistedClient['clientState']['queries'][number];

function firstPages(query: Saved): Saved {
  const { pages, pageParams } = (query.state.data ?? {}) as { pages?: unknown[]; pageParams?: unknown[] };
  if (!pages || !pageParams) return query;
  const data = { pages: pages.slice(0, PAGES_KEPT), pageParams: pageParams.slice(0, PAGES_KEPT) };
  return { ...query, state: { ...query.state, data } };
}

const worth = (query: Saved): number =>
  query.meta?.essential ? Number.MAX_SAFE_INTEGER : query.state.dataUpdatedAt;

/** The essential queries, then the newest others for as long as they fit. */
export function serializeWithinBudget(client: PersistedClient): string {
  let left = BUDGET_CHARS;
  const queries = [...client.clientState.queries]
    .sort((a, b) => worth(b) - worth(a))
    .map(firstPages)
    .filter((query) => {
      const size = JSON.stringify(query).length;
      if (size > left) return false;
      left -= size;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}
