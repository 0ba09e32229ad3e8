import { withUntrustedImage, type ImageLimits } from '../../../platform/images.ts';
import { decode, withArea } from '../decode.ts';
import type { ImageModel, LitterReason } from '../image-model.ts';
import { measure, type Measures } from './measures.ts';

export const PHOTO_LIMITS: ImageLimits = { megabytes: 15, megapixels: 52 };

const STUDY_PIXELS = 256 * 192;

/** The log odds that the camera faced ahead and not down at the ground, by logistic regression on the sample photos. */
const looksAhead = ({ squareness, lightAbove, evenTexture }: Measures): number =>
  7.5 * squareness + 4.5 * lightAbove - 1.1 * Math.log(evenTexture + 0.05) - 2.6;

/** The first rule that holds refuses the photo. None recognises litter: a photo is accepted for want of a reason. */
const RULES: [LitterReason, (photo: Measures) => boolean][] = [
  ['dark', ({ brightest }) => brightest < 0.3],
  ['blank', ({ range }) => range < 0.06],
  ['blurred', ({ sharpness }) => sharpness < 0.36],
  ['screenshot', ({ flat }) => flat > 0.33],
  ['portrait', ({ face }) => face > 0.03],
  ['scenery', (photo) => looksAhead(photo) > 0 && photo.loneObject < 0.1],
  ['no_litter', ({ object }) => object < 0.17],
];

export const checkLitter: ImageModel['checkLitter'] = async (photo) => {
  const measures = measure(
    await withUntrustedImage(photo, PHOTO_LIMITS, (image, size) =>
      decode(image, withArea(size, STUDY_PIXELS)),
    ),
  );
  const [reason] = RULES.find(([, holds]) => holds(measures)) ?? [];
  return { accepted: !reason, reason: reason ?? 'litter' };
};
