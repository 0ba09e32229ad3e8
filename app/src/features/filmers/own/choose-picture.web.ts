import { chooseFiles } from '@/platform/choose-files.web';
import type * as Native from './choose-picture';

export const choosePicture: typeof Native.choosePicture = async () => {
  const [file] = await chooseFiles({ accept: 'image/jpeg,image/png,image/webp' });
  return file ? new Uint8Array(await file.arrayBuffer()) : null;
};
