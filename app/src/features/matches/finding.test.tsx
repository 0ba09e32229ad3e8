import { basketOf, tileVerdict, toTiles } from '@surf/core/matches';
import { onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { makeMutable } from 'react-native-reanimated';
import { useOutbox } from '@/platform/outbox';
import { queryClient } from '@/platform/query-client';
import { useSorting } from './feed/use-sorting';
import { riderOf } from './feed/source';
import { Player } from './feed/player';
import { usePlayhead } from './feed/playhead';
import { tileCaptions } from './grid/captions';
import { ClipTile } from './grid/clip-tile';
import { holdOn, toEntries } from './grid/entries';
import { keepPlace, layOut } from './grid/layout';
import { useOfferList } from './offers';

const mockPlayers = new Map();
jest.mock('expo-video', () => ({
  VideoView: 'VideoView',
  useVideoPlayer(url, setUp) {
    if (!mockPlayers.has(url)) {
      const player = { currentTime: 0, play: jest.fn(), pause: jest.fn() };
      player.addListener = (name, listener) => ((player[name] = listener), { remove() {} });
      setUp(player);
      mockPlayers.set(url, player);
    }
    return mockPlayers.get(url);
  },
}));

const clip = (id, changes = {}) => ({
  ...{ id, filmer: { id: 'a', name: '', isDemo: true }, recordedStart: '2026-06-01T23:00:00.000Z' },
  ...{
    width: 1920,
    height: 1080,
    durationS: 10,
    priceJpy: 1000,
    stackId: null,
    verdict: null,
    buyable: true,
  },
  ...{ previewUrl: `preview-${id}`, thumbUrl: 'thumb', stripUrl: 'strip', closeUp: null, ...changes },
});
const entriesOf = (clips, nearMisses = [], unfolded = []) =>
  toEntries([{ key: 's', clips, nearMisses }], { filmerId: null, unfolded });

afterEach(() => queryClient.clear());

test('stacks are per filmer; sold clips sink, near misses follow, and Not me folds away', () => {
  const clips = [
    clip('1', { stackId: 'x' }),
    clip('2', { verdict: 'not_me' }),
    clip('3', { stackId: 'x', verdict: 'not_me' }),
    clip('4', { stackId: 'x', filmer: { id: 'b' } }),
    clip('5', { unlikely: true }),
  ];
  const keys = (unfolded) => entriesOf(clips, [clip('6')], unfolded).map(({ key }) => key);
  const folded = ['1', '4', 'sold s', '5', 'nearMisses s', '6', 'fold s'];
  expect(keys([])).toEqual(folded);
  expect(keys(['s'])).toEqual([...folded, '2']);
});

test('the tile at the top stays there when clips arrive above it or tiles grow', () => {
  const clips = Array.from({ length: 40 }, (_, n) => clip(`c${n}`));
  const cells = (list, columns) => layOut(entriesOf(list), 390, columns, 1);
  const topOf = (laid) => laid.find(({ entry }) => entry.key === 'c20').top;
  const before = cells(clips, 2);
  for (const after of [cells([clip('a'), clip('b'), clip('c'), ...clips], 2), cells(clips, 1)])
    expect(keepPlace(before, after, topOf(before) + 30)).toBe(topOf(after) + 30);
});

test('likes rise to just under a marked tile, which keeps its place with all that is on screen above it', () => {
  const clips = Array.from({ length: 30 }, (_, n) => clip(`c${n}`));
  const liked = clips.map((each, n) => ([3, 12, 25].includes(n) ? { ...each, reason: 'likeness' } : each));
  const before = layOut(entriesOf(clips), 390, 2, 1);
  const hold = holdOn(entriesOf(clips), entriesOf(clips).slice(10, 14));
  const entries = toEntries([{ key: 's', clips: liked }], { unfolded: [], hold });
  const after = layOut(entries, 390, 2, 1);
  const onScreen = (cells, offset) =>
    cells.filter(({ entry }) => /^c1[0-3]$/.test(entry.key)).map(({ left, top }) => [left, top - offset]);
  expect(onScreen(after, keepPlace(before, after, before[10].top))).toEqual(onScreen(before, before[10].top));
  const names = entries.map(({ kind, key }) => (kind === 'tile' ? key : kind));
  expect(names.slice(names.indexOf('c13'), names.indexOf('c15'))).toEqual([
    'c13',
    'likeness',
    'c3',
    'c25',
    'rest',
    'c14',
  ]);
  expect(toEntries([{ key: 's', clips: liked }], { unfolded: [], byTime: true })).toHaveLength(30);
});

const sourceOf = (clips, lifted = []) => {
  const tiles = toTiles(clips);
  const order = [...new Set([...lifted, ...tiles.map(riderOf)])];
  return { tiles, order, lifted, basket: [], loadMore() {} };
};
const sortingOf = (source, startId) =>
  renderHook((props) => useSorting(props.source, startId), { initialProps: { source } });

test('in the feed, likes come next and the clip on show stays', async () => {
  const clips = ['a', 'b', 'c', 'd', 'e', 'f'].map((id) => clip(id));
  const { result, rerender } = await sortingOf(sourceOf(clips), 'b');
  await act(() => result.current.move(1));
  for (let times = 0; times < 2; times++) await rerender({ source: sourceOf(clips, ['b', 'f', 'a']) });
  const { tiles, index } = result.current;
  expect([tiles.map(({ key }) => key).join(''), tiles[index].key]).toEqual(['bcfade', 'c']);
});

test("reporting a stack's first clip leaves the feed on the rest of the stack", async () => {
  const clips = [clip('1', { stackId: 'x' }), clip('2'), clip('3', { stackId: 'x' })];
  const { result, rerender } = await sortingOf(sourceOf(clips), '1');
  await rerender({ source: sourceOf(clips.slice(1)) });
  expect(result.current.tiles[result.current.index].cover.id).toBe('3');
});

test('a partly bought stack is ticked only by what is left to buy', () => {
  const bought = clip('1', { stackId: 'x', owned: true, verdict: 'me' });
  for (const verdict of [null, 'me']) {
    const clips = [bought, clip('2', { stackId: 'x', verdict, inBasket: verdict === 'me' })];
    expect([tileVerdict(toTiles(clips)[0]), basketOf(clips).length]).toEqual([verdict, verdict ? 1 : 0]);
  }
});

test('one Me takes a whole stack at once, and waits in the outbox while offline', async () => {
  const fetchPage = async () => ({
    items: [clip('1', { stackId: 'x' }), clip('2', { stackId: 'x' })],
    nextCursor: null,
  });
  function Tiles() {
    const { data = [] } = useOfferList({ key: ['stack'], fetchPage, stored: true });
    return toTiles(data).map((tile) => (
      <ClipTile key={tile.key} tile={tile} timeZone="Asia/Tokyo" width={194} height={129} moving />
    ));
  }
  await render(
    <QueryClientProvider client={queryClient}>
      <Tiles />
    </QueryClientProvider>,
  );
  await screen.findByLabelText(/¥2,000, Filmer \(demo\), 2 clips of one rider/);
  await act(() => onlineManager.setOnline(false));
  await fireEvent.press(screen.getByRole('checkbox'));
  expect(screen.getByRole('checkbox')).toBeChecked();
  expect(useOutbox.getState().waiting).toMatchObject([
    { route: 'matches.judge', input: { clipIds: ['1', '2'], verdict: 'me' } },
  ]);
});

test('a preview that fails gets one fresh link by itself, and then offers Retry', async () => {
  const lens = makeMutable({ scale: 1, x: 0, y: 0 });
  const fetchClip = jest.fn(async () => clip('1', { previewUrl: `fresh-${fetchClip.mock.calls.length}` }));
  const onRetried = jest.fn();
  const fail = (url) => act(async () => mockPlayers.get(url).statusChange({ status: 'error' }));
  await render(
    <Player
      clip={clip('1')}
      current
      slow
      paused={false}
      lens={lens}
      room={{ width: 390, height: 700 }}
      fetchClip={fetchClip}
      onRetried={onRetried}
    />,
  );
  expect(mockPlayers.get('preview-1')).toMatchObject({ muted: true, loop: true, playbackRate: 0.25 });

  await fail('preview-1');
  expect(mockPlayers.get('fresh-1').play).toHaveBeenCalled();
  await fail('fresh-1');
  await fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(mockPlayers.get('fresh-2').play).toHaveBeenCalled();
  expect(onRetried).toHaveBeenCalledTimes(1);
});

test('a filmer is named once, and after that only an unusual price is shown', () => {
  const clips = [
    clip('1'),
    clip('2'),
    clip('3', { priceJpy: 2000 }),
    clip('4', { filmer: { id: 'b' } }),
    clip('5'),
  ];
  const shown = [...tileCaptions(entriesOf(clips)).values()];
  expect(shown.map(({ namesFilmer }) => namesFilmer)).toEqual([true, false, false, true, false]);
  expect(shown.map(({ showsPrice }) => showsPrice)).toEqual([true, false, true, true, false]);
});

test('the whole frame goes on from where the close-up was', async () => {
  const shots = [
    { startS: 2, endS: 4 },
    { startS: 7, endS: 9 },
  ];
  const props = {
    clip: clip('9', { closeUp: { videoUrl: 'close-9', aspect: 9 / 16, shots } }),
    lens: makeMutable({ scale: 1, x: 0, y: 0 }),
    room: { width: 390, height: 700 },
  };
  const load = (url) => act(async () => mockPlayers.get(url).statusChange({ status: 'readyToPlay' }));
  await render(<Player {...props} current />);
  await load('close-9');
  usePlayhead.getState().seek(8);
  expect(mockPlayers.get('close-9').currentTime).toBe(3);
  await screen.rerender(<Player {...props} current whole />);
  await load('preview-9');
  expect(mockPlayers.get('preview-9').currentTime).toBe(8);
});
