import type * as Native from './camera';
import { PHOTO_QUALITY, sendingSize } from './photo-size';

/** A phone's browser opens its camera; a laptop's asks for a file. */
const chooseFile = (): Promise<File | undefined> =>
  new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*',
      hidden: true,
    });
    input.setAttribute('capture', 'environment');
    input.onchange = input.oncancel = () => {
      input.remove();
      resolve(input.files?.[0]);
    };
    // Safari forgets an input that is not in the page while its camera is open.
    document.body.append(input);
    input.click();
  });

export const takePhoto: typeof Native.takePhoto = async () => {
  const file = await chooseFile();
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
