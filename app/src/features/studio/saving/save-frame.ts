import { localDay } from '@surf/core/common';
import type { Spot } from '@surf/core/spots';
import { frameFileName, type Size } from '@surf/core/studio';
import type { SaveOutcome } from '@/platform/camera-roll';
import { newId } from '@/platform/new-id';
import { fetchFullFrame } from '../frames/queries';
import type { FrameSource } from '../frames/source';
import type { Graphics } from '../picture/graphics';
import { renderPicture, type Recipe } from '../picture/paint';
import type { SkImage } from '../picture/skia-types';
import { saveToDevice } from './picture-files';
import { addToGallery } from './uploads';

const JPEG_QUALITY = 95;

export interface SaveRequest {
  graphics: Graphics;
  source: FrameSource;
  index: number;
  /** The frame at full size, if it has been decoded ahead. */
  full: SkImage | null;
  recipe: Recipe;
  spot: Spot | undefined;
  recordedStart: string;
}

export interface Saved extends Size {
  id: string;
  outcome: SaveOutcome;
}

async function render({ graphics, source, index, full, recipe }: SaveRequest): Promise<SkImage> {
  if (full) return renderPicture(graphics.Skia, full, recipe);
  const frame = await graphics.decode(await fetchFullFrame(source, index));
  try {
    return renderPicture(graphics.Skia, frame, recipe);
  } finally {
    frame.dispose();
  }
}

/** Makes the picture at the source's resolution, and gives it to the gallery and the camera roll. */
export async function saveFrame(request: SaveRequest): Promise<Saved> {
  const { graphics, source, index, recipe, spot, recordedStart } = request;
  const picture = await render(request);
  const jpeg = await graphics.encode(picture, JPEG_QUALITY).finally(() => picture.dispose());
  const frame = {
    id: newId(),
    clipId: source.clipId,
    frameMs: Math.round(source.timesMs[index] ?? 0),
    look: recipe.look,
    lettered: Boolean(recipe.caption),
  };
  await addToGallery(frame, jpeg);
  const fileName = frameFileName(spot?.name ?? '', localDay(recordedStart, spot?.timeZone ?? 'UTC'), frame);
  const { width, height } = recipe.crop;
  return { id: frame.id, width, height, outcome: await saveToDevice(fileName, jpeg) };
}
