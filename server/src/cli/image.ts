import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { ART_STYLES, type ArtStyle } from '@surf/core/art';
import { Option, type Command } from 'commander';
import sharp from 'sharp';
import { FRAME_LIMITS } from '../features/studio/store-frame.ts';
import { withUntrustedImage } from '../platform/images.ts';
import { builtInModel } from '../services/image-model/index.ts';

interface ArtOptions {
  style: ArtStyle;
  out: string;
  title?: string;
  date: string;
}

async function art(file: string, { style, out, title, date }: ArtOptions): Promise<void> {
  if (path.resolve(file) === path.resolve(out)) throw new Error('--out would replace the picture itself.');
  const frame = await readFile(file);
  await withUntrustedImage(frame, FRAME_LIMITS, (image) => image.resize(8).toBuffer());
  const script = /[\u3040-\u9fff]/.test(`${title}${date}`) ? 'ja' : 'latin';
  const jpeg = await builtInModel.stylize(frame, style, title ? { title, date, script } : undefined);
  await (/\.(png|webp)$/i.test(out) ? sharp(jpeg).toFile(out) : writeFile(out, jpeg));
}

/** A file that cannot be read is refused like any other, so that the rest are still checked. */
async function litter(files: string[]): Promise<void> {
  for (const file of files) {
    const verdict = await readFile(file)
      .then((photo) => builtInModel.checkLitter(photo))
      .catch((error: Error) => ({ accepted: false, reason: error.message }));
    console.log(JSON.stringify({ file, ...verdict }));
  }
}

export function addImageCommands(program: Command): void {
  program
    .command('art <image>')
    .description('Redraw a JPEG, PNG or WebP picture with the built-in image model')
    .addOption(new Option('--style <style>', 'the style').choices(ART_STYLES).makeOptionMandatory())
    .requiredOption('--out <file>', 'where to write it: a JPEG, unless the name ends in .png or .webp')
    .option('--title <text>', 'letter this name into the picture')
    .option('--date <text>', 'the date that goes with the title', '')
    .action(art);
  program
    .command('litter <photos...>')
    .description('Run the litter check: one JSON line a photo')
    .action(litter);
}
