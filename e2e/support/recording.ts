import type { Page } from '@playwright/test';
import type { Span } from '@surf/core/uploads';
import type { Position } from '@surf/core/common';

/** ffmpeg's arguments for a camera left running: `clip` over and over, by packet copy, tagged as an iPhone would. */
export const rollingArgs = (
  clip: string,
  seconds: number,
  start: string,
  { lat, lon }: Position,
): string[] => [
  ...[
    '-stream_loop',
    '-1',
    '-i',
    clip,
    '-t',
    String(seconds),
    '-c',
    'copy',
    '-movflags',
    'use_metadata_tags',
  ],
  ...['-metadata', `com.apple.quicktime.creationdate=${start}`],
  ...['-metadata', `com.apple.quicktime.location.ISO6709=+${lat}+${lon}/`],
];

/** Moves the cutter's playhead to a whole second, by its keys. */
export async function goTo(page: Page, atS: number): Promise<void> {
  const steps = { Home: 1, PageDown: atS / 60, 'Shift+ArrowRight': (atS % 60) / 10, ArrowRight: atS % 10 };
  for (const [key, count] of Object.entries(steps))
    for (let pressed = 1; pressed <= count; pressed++) await page.keyboard.press(key);
}

export async function markRide(page: Page, { startS, endS }: Span): Promise<void> {
  await goTo(page, startS);
  await page.keyboard.press('i');
  for (let atS = startS; atS < endS; atS++) await page.keyboard.press('ArrowRight');
  await page.keyboard.press('o');
}
