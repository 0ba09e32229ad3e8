import { copyFile, mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { generateVideo } from '../../server/test/videos.ts';

const SECONDS_FROM_1904_TO_1970 = 2_082_844_800;

/** Writes a copy of an MP4 with another creation time, which makes it another clip. */
export async function writeStamped(source: Buffer, file: string, stamp: Date): Promise<void> {
  const bytes = Buffer.from(source);
  bytes.writeUInt32BE(stamp.getTime() / 1000 + SECONDS_FROM_1904_TO_1970, bytes.lastIndexOf('mvhd') + 8);
  await writeFile(file, bytes);
}

export const tinyClip = (): Promise<string> =>
  generateVideo(
    'tiny.mp4',
    '-f lavfi -i testsrc2=size=320x180:rate=10 -t 2.5 -c:v libx264 -pix_fmt yuv420p'.split(' '),
  );

export const BROKEN_FILES = 3;
export const REPEATED_FILES = 2;

/** A memory card: one good clip for each time, three broken files, two repeats, and the clutter of a camera. */
export async function writeCard(dir: string, stamps: Date[], source?: string): Promise<string[]> {
  const clip = await readFile(source ?? (await tinyClip()));
  const [media, backup, bin] = ['DCIM/100MEDIA', 'Backup', '.Trashes'].map((name) =>
    path.join(dir, name),
  ) as [string, string, string];
  await Promise.all([media, backup, bin].map((folder) => mkdir(folder, { recursive: true })));
  const names = stamps.map(
    (_, index) => `C${String(index + 1).padStart(4, '0')}.${index % 2 ? 'mp4' : 'MP4'}`,
  );
  for (const [index, stamp] of stamps.entries())
    await writeStamped(clip, path.join(media, String(names[index])), stamp);
  for (const name of names.slice(0, REPEATED_FILES))
    await copyFile(path.join(media, name), path.join(backup, name));
  const others = {
    'EMPTY.MP4': '',
    'NOTES.MP4': 'not a video',
    'CUT.MP4': clip.subarray(0, clip.length / 2),
    'C0001.LRV': clip,
    'C0001.THM': 'thumbnail',
    '._C0001.MP4': 'resource fork',
    'PHOTO.JPG': 'photo',
  };
  for (const [name, content] of Object.entries(others)) await writeFile(path.join(media, name), content);
  await writeFile(path.join(bin, 'DELETED.MP4'), clip);
  return names;
}

/** Drags files or folders from the disk onto the page, through the browser's own drag and drop. */
export async function dropOnPage(page: Page, ...files: string[]): Promise<void> {
  const browser = await page.context().newCDPSession(page);
  for (const type of ['dragEnter', 'dragOver', 'drop'] as const) {
    await browser.send('Input.dispatchDragEvent', {
      type,
      x: 200,
      y: 200,
      data: { items: [], files, dragOperationsMask: 1 },
    });
  }
  await browser.detach();
}
