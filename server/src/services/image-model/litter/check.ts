import { withUntrustedImage, type ImageLimits } from '../../../platform/images.ts';
import { decode, withArea } from '../decode.ts';
import type { LitterReason, LitterVerdict } from '../image-model.ts';
import type { Picture } from '../raster/colour.ts';
import { describePhoto, litterOdds, type Head } from './embed.ts';
import fitted from './head.json' with { type: 'json' };
import { measure, type Measures } from './measures.ts';

export const PHOTO_LIMITS: ImageLimits = { megabytes: 15, megapixels: 52 };

const STUDY_PIXELS = 256 * 192;
const PHOTO_PIXELS = 512 * 384;

/** The log odds that the camera faced ahead and not down at the ground, by logistic regression on the sample photos. */
const looksAhead = ({ squareness, lightAbove, evenTexture }: Measures): number =>
  7.5 * squareness + 4.5 * lightAbove - 1.1 * Math.log(evenTexture + 0.05) - 2.6;

type Rule = [LitterReason, (photo: Measures) => boolean];

/** Photos in which nothing can be judged. */
const FAULTS: Rule[] = [
  ['dark', ({ brightest }) => brightest < 0.3],
  ['blank', ({ range }) => range < 0.06],
  ['blurred', ({ sharpness }) => sharpness < 0.36],
  ['screenshot', ({ flat }) => flat > 0.33],
];

/** None of these recognises litter. They judge when the embedder is missing, and otherwise only word its refusal. */
const SUBJECTS: Rule[] = [
  ['portrait', ({ face }) => face > 0.03],
  ['scenery', (photo) => looksAhead(photo) > 0 && photo.loneObject < 0.1],
  ['no_litter', ({ object }) => object < 0.17],
];

export const readPhoto = (photo: Buffer, pixels = PHOTO_PIXELS): Promise<Picture> =>
  withUntrustedImage(photo, PHOTO_LIMITS, (image, size) => decode(image, withArea(size, pixels)));

/** `head` is the fitted one unless given. */
export async function checkLitter(
  photo: Buffer,
  modelsDir: string,
  head: Head = fitted,
): Promise<LitterVerdict> {
  const measures = measure(await readPhoto(photo, STUDY_PIXELS));
  const firstOf = (rules: Rule[]): LitterReason | undefined =>
    rules.find(([, holds]) => holds(measures))?.[0];
  let reason = firstOf(FAULTS);
  if (!reason) {
    const features = await describePhoto(await readPhoto(photo), modelsDir);
    if (!features) reason = firstOf(SUBJECTS);
    else if (litterOdds(head, features) <= 0) reason = firstOf(SUBJECTS) ?? 'no_litter';
  }
  return { accepted: !reason, reason: reason ?? 'litter' };
}
