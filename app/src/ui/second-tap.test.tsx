import { act, fireEvent, render, screen } from '@testing-library/react-native';
import Plus from 'lucide-react-native/icons/plus';
import { Button, IconButton } from './button';

const done = [];
const tap = (name, pageX = 100) =>
  fireEvent.press(screen.getByRole('button', { name }), {
    currentTarget: name,
    nativeEvent: { pageX, pageY: 700 },
  });
const wait = (ms) => act(() => jest.advanceTimersByTime(ms));

beforeEach(async () => {
  jest.useFakeTimers();
  done.length = 0;
  await render(
    <>
      <Button label="Check in" onPress={() => done.push('in')} />
      <Button label="Check out" onPress={() => done.push('out')} />
      <IconButton icon={Plus} label="More" onPress={() => done.push('more')} />
    </>,
  );
});
afterEach(() => wait(1000));

test.each([0, 120, 400])(
  'a second tap after %i ms does nothing, whatever is there by then',
  async (gapMs) => {
    await tap('Check in');
    await wait(gapMs);
    for (const name of ['Check in', 'Check out', 'More']) await tap(name, 110);
    expect(done).toEqual(['in']);
  },
);

test('a tap elsewhere or a moment later is meant', async () => {
  await tap('Check in');
  await tap('Check out', 160);
  await wait(600);
  await tap('Check in', 160);
  expect(done).toEqual(['in', 'out', 'in']);
});

test('a stepper counts every tap, but not what takes its place', async () => {
  for (const name of ['More', 'More', 'More', 'Check out']) await tap(name);
  expect(done).toEqual(['more', 'more', 'more']);
});
