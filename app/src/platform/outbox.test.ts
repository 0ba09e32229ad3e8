import { onlineManager } from '@tanstack/react-query';
import { flushOutbox, queueWrite, reloadOutbox, retryRefused, useOutbox } from './outbox';
import { acceptSignIn, dropSignIn, isSignedIn } from './sign-in-state';
import { accountStorage, wipeAccountData } from './store';

// The API client takes hold of `fetch` when it is first imported.
jest.mock('./server-url', () => {
  globalThis.fetch = jest.fn();
  return { serverUrl: 'http://localhost' };
});

const tokens = (name) => ({
  accessToken: `.${btoa(JSON.stringify({ sub: 'surfer' }))}.${name}`,
  refreshToken: name,
});
const json = (status, body) =>
  new Response(JSON.stringify(body), { status, headers: { 'content-type': 'application/json' } });
const refusal = (status, message) => json(status, { defined: false, code: 'refused', status, message });
const noSignal = () => Promise.reject(new TypeError('Network request failed'));

let sent, answer;
const checkOut = (id) =>
  queueWrite('sessions.checkOut', { id, at: '2027-01-06T00:00:00Z' }, { label: id, refresh: [] });
const labels = (list) => useOutbox.getState()[list].map(({ label }) => label);

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  await wipeAccountData();
  await acceptSignIn(tokens('first'));
  onlineManager.setOnline(true);
  [sent, answer] = [[], () => json(200, {})];
  fetch.mockImplementation(async (request) => {
    const name = new URL(request.url).pathname.split('/')[3];
    sent.push(name);
    return answer(name, request);
  });
});
afterEach(() => jest.useRealTimers());

test('writes made offline outlive the app, and go in order once it is online', async () => {
  onlineManager.setOnline(false);
  ['a', 'b', 'c'].forEach(checkOut);
  await flushOutbox();
  useOutbox.setState({ waiting: [] });
  reloadOutbox();
  expect([labels('waiting'), sent]).toEqual([['a', 'b', 'c'], []]);

  onlineManager.setOnline(true);
  await flushOutbox();
  expect([labels('waiting'), sent]).toEqual([[], ['a', 'b', 'c']]);
});

test('a refused write is kept with its reason, holds nothing up, and can be sent again', async () => {
  answer = (name) => (name === 'a' ? refusal(422, 'Too far') : json(200, {}));
  ['a', 'b'].forEach(checkOut);
  await flushOutbox();
  expect(useOutbox.getState()).toMatchObject({ waiting: [], refused: [{ label: 'a', reason: 'Too far' }] });

  answer = () => json(200, {});
  retryRefused(useOutbox.getState().refused[0].id);
  await flushOutbox();
  expect([labels('refused'), sent]).toEqual([[], ['a', 'b', 'a']]);
});

test('a request that hangs is given up and sent again, and nothing overtakes it', async () => {
  answer = (_name, { signal }) => new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
  ['a', 'b'].forEach(checkOut);
  await jest.advanceTimersByTimeAsync(1000);
  expect(sent).toEqual(['a']);
  answer = () => json(200, {});
  await jest.advanceTimersByTimeAsync(20_000);
  await flushOutbox();
  expect(sent).toEqual(['a', 'a', 'b']);
});

test('a write that keeps crashing the server is set aside, but an outage is waited out', async () => {
  answer = () => refusal(503, 'Down');
  ['a', 'b'].forEach(checkOut);
  await jest.advanceTimersByTimeAsync(3_600_000);
  expect(labels('waiting')).toEqual(['a', 'b']);
  answer = (name) => (name === 'a' ? refusal(500, 'Broken') : json(200, {}));
  await jest.advanceTimersByTimeAsync(600_000);
  expect([labels('waiting'), labels('refused')]).toEqual([[], ['a']]);
});

test('deleting what is already gone counts as done', async () => {
  answer = () => refusal(404, 'Not available');
  queueWrite('sessions.remove', { id: 'a' }, { label: 'a', refresh: [] });
  await flushOutbox();
  expect([sent, useOutbox.getState()]).toEqual([['a'], { waiting: [], refused: [] }]);
});

test('a token that cannot be renewed for want of a signal signs nobody out', async () => {
  let renew = noSignal;
  answer = (name, { headers }) => {
    if (name === 'refresh') return renew();
    return headers.get('authorization').endsWith('second') ? json(200, {}) : refusal(401, 'Expired');
  };
  checkOut('a');
  await flushOutbox();
  expect([isSignedIn(), labels('waiting'), sent.includes('refresh')]).toEqual([true, ['a'], true]);
  renew = () => json(200, tokens('second'));
  await flushOutbox();
  expect(useOutbox.getState()).toEqual({ waiting: [], refused: [] });
});

test('a write that is refused after signing out is not left for the next account', async () => {
  answer = async () => {
    dropSignIn();
    await wipeAccountData();
    return refusal(422, 'Too far');
  };
  ['a', 'b'].forEach(checkOut);
  await flushOutbox();
  expect([sent, useOutbox.getState()]).toEqual([['a'], { waiting: [], refused: [] }]);
  expect(accountStorage.getItem('outbox')).toBeNull();
});
