import { ORPCError } from '@orpc/client';
import type { AnyContractProcedure } from '@orpc/contract';
import { contract, type ApiClient } from '@surf/core/contract';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { create } from 'zustand';
import { useShallow } from 'zustand/shallow';
import { api, queries } from './api';
import { errorMessage, isRefusal } from './errors';
import { fetchLink } from './fetch-link';
import { newId } from './new-id';
import { outboxFiles } from './outbox-files';
import { queryClient } from './query-client';
import { isSignedIn } from './sign-in-state';
import { accountStorage, onSignOut } from './store';
import { showToast } from './toast';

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
  /** A file in `outboxFiles` goes to the `uploadUrl` that the route gives. */
  hasFile?: boolean;
}
export type RefusedWrite = Write & { reason: string };

export const isWriteTo = <R extends Route>(write: Write, route: R): write is Write & { input: InputOf<R> } =>
  write.route === route;

interface Outbox {
  waiting: Write[];
  refused: RefusedWrite[];
}

const KEY = 'outbox';
const EMPTY: Outbox = { waiting: [], refused: [] };
const [SEND_LIMIT_MS, UPLOAD_LIMIT_MS] = [20_000, 300_000];
const [FIRST_RETRY_MS, LONGEST_RETRY_MS] = [1000, 60_000];
/** A write that crashes the server this often is shown as refused, so that it cannot hold up the rest for ever. */
const MAX_SERVER_ERRORS = 8;

const stored = (): Outbox => ({
  ...EMPTY,
  ...(JSON.parse(accountStorage.getItem(KEY) ?? '{}') as Partial<Outbox>),
});

export const useOutbox = create<Outbox>(stored);
onSignOut(() => useOutbox.setState(EMPTY));

/** Takes up what another browser tab has queued or sent. */
export function reloadOutbox(): void {
  if (JSON.stringify(stored()) !== JSON.stringify(useOutbox.getState())) useOutbox.setState(stored());
}

/** Starts from what is stored rather than from memory, since browser tabs share one outbox. */
function change(update: (outbox: Outbox) => Partial<Outbox>): void {
  const outbox = stored();
  const next = { ...outbox, ...update(outbox) };
  accountStorage.setItem(KEY, JSON.stringify(next));
  useOutbox.setState(next);
}

const without = <W extends Write>(writes: W[], id: string): W[] => writes.filter((write) => write.id !== id);

type ByName<Value> = Record<string, Record<string, Value | undefined> | undefined>;
type Call = (input: unknown, options: { signal: AbortSignal }) => Promise<unknown>;

async function call({ id, route, input, hasFile }: Write, signal: AbortSignal): Promise<void> {
  const [feature = '', name = ''] = route.split('.');
  const procedure = (contract as ByName<AnyContractProcedure>)[feature]?.[name];
  // Queued by an earlier release, whose route is gone.
  if (!procedure) throw new ORPCError('NOT_FOUND');
  try {
    const reply = await (api as unknown as ByName<Call>)[feature]?.[name]?.(input, { signal });
    const body = hasFile && (await outboxFiles.read(id));
    if (body) await fetchLink((reply as { uploadUrl: string }).uploadUrl, { method: 'PUT', body, signal });
  } catch (error) {
    const alreadyGone =
      isRefusal(error) && error.status === 404 && procedure['~orpc'].route.method === 'DELETE';
    if (!alreadyGone) throw error;
  }
}

/** Rejects if the signal is lost first: the write then stays queued, and so stays in view. */
async function refresh(features: Feature[]): Promise<void> {
  await Promise.all(
    features.map(async (feature) => {
      const queryKey = queries[feature].key();
      // A first load that is still on its way would not be restarted, and may predate the write.
      await queryClient.cancelQueries({ queryKey, type: 'active' });
      await queryClient.invalidateQueries({ queryKey }, { throwOnError: true }).catch((error: unknown) => {
        if (!(error instanceof ORPCError)) throw error;
      });
    }),
  );
}

let failures = 0;
let serverErrors = 0;
/** A file can take minutes, so it gives way to a write that is queued meanwhile, and is sent again after it. */
let uploading: AbortController | undefined;

/** The reason if the server turns the write down. Rejects when it is worth sending again. */
async function deliver(write: Write): Promise<string | null> {
  // On a weak signal a request can hang for minutes.
  const limit = new AbortController();
  const timer = setTimeout(() => limit.abort(), write.hasFile ? UPLOAD_LIMIT_MS : SEND_LIMIT_MS);
  uploading = write.hasFile ? limit : undefined;
  try {
    await call(write, limit.signal);
  } catch (error) {
    const crashed = error instanceof ORPCError && error.status === 500;
    if (isRefusal(error) || (crashed && ++serverErrors >= MAX_SERVER_ERRORS)) return errorMessage(error);
    throw error;
  } finally {
    clearTimeout(timer);
  }
  await refresh(write.refresh);
  return null;
}

async function send(write: Write): Promise<void> {
  const reason = await deliver(write);
  failures = serverErrors = 0;
  // Signing out, or another tab, may have taken it meanwhile.
  if (!stored().waiting.some(({ id }) => id === write.id)) return reloadOutbox();
  change(({ waiting, refused }) => ({
    waiting: without(waiting, write.id),
    refused: reason === null ? refused : [...refused, { ...write, reason }],
  }));
  if (reason !== null) showToast(`${write.label}: ${reason}`);
  else if (write.hasFile) await outboxFiles.drop(write.id);
}

const nextOf = ({ waiting }: Outbox): Write | undefined =>
  waiting.find(({ hasFile }) => !hasFile) ?? waiting[0];

let turn: Promise<void> = Promise.resolve();
let retry: ReturnType<typeof setTimeout> | undefined;

async function sendAll(): Promise<void> {
  clearTimeout(retry);
  try {
    for (let next; isSignedIn() && onlineManager.isOnline() && (next = nextOf(stored()));) await send(next);
  } catch {
    retry = setTimeout(
      () => void flushOutbox(),
      Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** failures++),
    );
  }
}

/** Sends what is waiting, in order. Never rejects: after a network failure it tries again later. */
export const flushOutbox = (): Promise<void> => (turn = turn.then(sendAll));

onlineManager.subscribe((online) => void (online && flushOutbox()));
focusManager.subscribe((focused) => void (focused && flushOutbox()));

/** Saves a write on the device and sends it when it can. The route must be safe to repeat. */
export function queueWrite<R extends Route>(
  route: R,
  input: InputOf<R>,
  options: Pick<Write, 'label' | 'refresh'>,
): void {
  change(({ waiting }) => ({ waiting: [...waiting, { id: newId(), route, input, ...options }] }));
  uploading?.abort();
  void flushOutbox();
}

/** The same, for a write whose file is in `outboxFiles` under the input's id. */
export function queueUpload<R extends Route>(
  route: R,
  input: InputOf<R> & { id: string },
  options: Pick<Write, 'label' | 'refresh'>,
): void {
  const write = { id: input.id, route, input, hasFile: true, ...options };
  change(({ waiting }) => ({ waiting: [...without(waiting, write.id), write] }));
  void flushOutbox();
}

/** The inputs still waiting for a route, for showing them as if they had arrived. */
export const useWaiting = <R extends Route>(route: R): InputOf<R>[] =>
  useOutbox(
    useShallow((state) => state.waiting.flatMap((write) => (isWriteTo(write, route) ? [write.input] : []))),
  );

export function dismissRefused(id: string): void {
  if (stored().refused.some((write) => write.id === id && write.hasFile)) void outboxFiles.drop(id);
  change(({ refused }) => ({ refused: without(refused, id) }));
}

export function retryRefused(id: string): void {
  change(({ waiting, refused }) => ({
    waiting: [...waiting, ...refused.filter((write) => write.id === id).map(({ reason, ...write }) => write)],
    refused: without(refused, id),
  }));
  void flushOutbox();
}
