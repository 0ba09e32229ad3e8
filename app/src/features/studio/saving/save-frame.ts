import { localDay } from '@surf/core/common';
import type { Spot } from '@surf/core/spots';
import { frameFileName, type Crop, type Lettering, type Size } from '@surf/core/studio';
import type { SaveOutcome } from '@/platform/camera-roll';
import { newId } from '@/platform/new-id';
import { fetchFullFrame } from '../frames/queries';
import type { FrameSource } from '../frames/source';
import type { Graphics } from '../picture/graphics';
import { openJpeg } from '../picture/images';
import type { Recipe } from '../picture/paint';
import { saveToDevice } from './picture-files';
import { addToGallery } from './uploads';

const JPEG_QUALITY = 95;

export interface SaveRequest {
  graphics: Graphics;
  source: FrameSource;
  index: number;
  recipe: Recipe;
  crop: Crop;
  lettering: Lettering;
  spot: Spot | undefined;
  recordedStart: string;
}

export interface Saved extends Size {
  id: string;
  fileName: string;
  outcome: SaveOutcome;
}

/** Makes the picture at the source's resolution, and gives it to the gallery and the camera roll. */
export async function saveFrame(request: SaveRequest): Promise<Saved> {
  const { graphics, source, index, recipe, crop, lettering, spot, recordedStart } = request;
  const full = openJpeg(graphics.Skia, await fetchFullFrame(source, index));
  const jpeg = await graphics.exportJpeg(full, recipe, JPEG_QUALITY).finally(() => full.dispose());
  const frame = {
    id: newId(),
    clipId: source.clipId,
    frameMs: Math.round(source.timesMs[index] ?? 0),
    look: recipe.look,
    lettered: Boolean(recipe.caption),
    crop,
    lettering,
  };
  const fileName = frameFileName(spot?.name ?? '', localDay(recordedStart, spot?.timeZone ?? 'UTC'), frame);
  const { width, height } = recipe.crop;
  const [outcome] = await Promise.all([saveToDevice(fileName, jpeg), addToGallery(frame, jpeg)]);
  return { id: frame.id, width, height, fileName, outcome };
}
