import { chooseFiles } from '@/platform/choose-files.web';
import type * as Native from './camera';
import { PHOTO_QUALITY, sendingSize } from './photo-size';

export const takePhoto: typeof Native.takePhoto = async () => {
  // A phone's browser opens its camera; a laptop's asks for a file.
  const [file] = await chooseFiles({ accept: 'image/*', capture: 'environment' });
  if (!file) return 'cancelled';
  const bitmap = await createImageBitmap(file);
  const { width, height } = sendingSize(bitmap);
  const canvas = new OffscreenCanvas(width, height);
  const pen = canvas.getContext('2d');
  if (pen) pen.imageSmoothingQuality = 'high';
  pen?.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: PHOTO_QUALITY });
  return new Uint8Array(await jpeg.arrayBuffer());
};
