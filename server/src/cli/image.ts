import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { ART_STYLES, type ArtStyle } from '@surf/core/art';
import { InvalidArgumentError, Option, type Command } from 'commander';
import sharp from 'sharp';
import { FRAME_LIMITS } from '../features/studio/store-frame.ts';
import { withUntrustedImage } from '../platform/images.ts';
import { builtInModel, type ImageModel, type RiderHint } from '../services/image-model/index.ts';
import { hasModel, HOW_TO_GET_MODELS, MODELS, modelsDirFrom, type Model } from '../services/models/index.ts';

interface ArtOptions {
  style: ArtStyle;
  out: string;
  title?: string;
  date: string;
  rider?: RiderHint;
}

function readRider(text: string): RiderHint {
  const [x = NaN, y = NaN, ...rest] = text.split(',').map((part) => (part.trim() ? Number(part) : NaN));
  if (rest.length === 0 && [x, y].every((share) => share >= 0 && share <= 1)) return { x, y };
  throw new InvalidArgumentError('Give two numbers from 0 to 1, such as 0.4,0.55.');
}

/** The built-in model. If the file that it would use is missing, `loss` is printed as a warning. */
function modelWith(file: Model, loss: string): ImageModel {
  const dir = modelsDirFrom(process.env);
  if (!hasModel(dir, file)) console.error(`${file.file} is missing, so ${loss}. ${HOW_TO_GET_MODELS}`);
  return builtInModel(dir);
}

async function art(file: string, { style, out, title, date, rider }: ArtOptions): Promise<void> {
  if (path.resolve(file) === path.resolve(out)) throw new Error('--out would replace the picture itself.');
  const frame = await readFile(file);
  await withUntrustedImage(frame, FRAME_LIMITS, (image) => image.resize(8).toBuffer());
  const script = /[\u3040-\u9fff]/.test(`${title}${date}`) ? 'ja' : 'latin';
  const model = modelWith(MODELS.detector, 'a distant rider is drawn only with --rider');
  const jpeg = await model.stylize(frame, style, title ? { title, date, script } : undefined, { rider });
  await (/\.(png|webp)$/i.test(out) ? sharp(jpeg).toFile(out) : writeFile(out, jpeg));
}

/** A file that cannot be read is refused like any other, so that the rest are still checked. */
async function litter(files: string[]): Promise<void> {
  const model = modelWith(MODELS.embedder, 'rules judge the photos');
  for (const file of files) {
    const verdict = await readFile(file)
      .then((photo) => model.checkLitter(photo))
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
    .option('--rider <x,y>', 'a point on the rider, in shares of the picture from its top left', readRider)
    .action(art);
  program
    .command('litter <photos...>')
    .description('Run the litter check: one JSON line a photo')
    .action(litter);
}
