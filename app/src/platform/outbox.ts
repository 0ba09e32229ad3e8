import type { ApiClient } from '@surf/core/contract';
import { onlineManager } from '@tanstack/react-query';
import { useShallow } from 'zustand/shallow';
import { api, queries } from './api';
import { isRefusal } from './errors';
import { newId } from './new-id';
import { queryClient } from './query-client';
import { isSignedIn } from './sign-in-state';
import { accountStore } from './store';

type Feature = keyof ApiClient;
type Inputs = {
  [F in Feature as F]: { [P in keyof ApiClient[F] & string as `${F}.${P}`]: ApiClient[F][P] };
}[Feature];
export type Route = Inputs extends infer Each ? (Each extends unknown ? keyof Each & string : never) : never;
export type InputOf<R extends Route> = Extract<Inputs, Record<R, unknown>>[R] extends (
  input: infer Input,
) => unknown
  ? Input
  : never;

export interface Write {
  id: string;
  route: Route;
  input: unknown;
  /** Names the write to the user if the server refuses it. */
  label: string;
  /** The features whose queries are stale once it has arrived. */
  refresh: Feature[];
}

export const useOutbox = accountStore<{ waiting: Write[]; refused: (Write & { reason: string })[] }>(
  'outbox',
  { waiting: [], refused: [] },
);

const RETRY_MS = 5000;
let flushing: Promise<void> | null = null;
let retry: ReturnType<typeof setTimeout> | undefined;

async function send(write: Write): Promise<void> {
  const [feature, procedure] = write.route.split('.') as [Feature, string];
  let refused: (Write & { reason: string })[] = [];
  try {
    await (api[feature] as unknown as Record<string, (input: unknown) => Promise<unknown>>)[procedure]?.(
      write.input,
    );
    // The write stays listed until the lists hold it, so that nothing flickers.
    await Promise.all(
      write.refresh.map((name) => queryClient.invalidateQueries({ queryKey: queries[name].key() })),
    );
  } catch (error) {
    if (!isRefusal(error)) throw error;
    refused = [{ ...write, reason: error.message }];
  }
  useOutbox.setState((state) => ({
    waiting: state.waiting.filter(({ id }) => id !== write.id),
    refused: [...state.refused, ...refused],
  }));
}

async function sendAll(): Promise<void> {
  for (let next; (next = useOutbox.getState().waiting[0]) && isSignedIn();) await send(next);
}

/** Sends what is waiting, in order. Never rejects: after a network failure it tries again later. */
export function flushOutbox(): Promise<void> {
  clearTimeout(retry);
  flushing ??= sendAll()
    .catch(() => void (retry = setTimeout(() => void flushOutbox(), RETRY_MS)))
    .finally(() => (flushing = null));
  return flushing;
}
onlineManager.subscribe((online) => void (online && flushOutbox()));

/** Saves a write on the device and sends it when it can. The route must be safe to repeat. */
export function queueWrite<R extends Route>(
  route: R,
  input: InputOf<R>,
  options: Pick<Write, 'label' | 'refresh'>,
): void {
  useOutbox.setState((state) => ({ waiting: [...state.waiting, { id: newId(), route, input, ...options }] }));
  void flushOutbox();
}

/** The inputs still waiting for a route, for showing them as if they had arrived. */
export const useWaiting = <R extends Route>(route: R): InputOf<R>[] =>
  useOutbox(
    useShallow((state) =>
      state.waiting.filter((write) => write.route === route).map((write) => write.input as InputOf<R>),
    ),
  );

export const dismissRefused = (id: string): void =>
  useOutbox.setState((state) => ({ refused: state.refused.filter((write) => write.id !== id) }));
