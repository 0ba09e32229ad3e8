import { offerFile } from '@/platform/share-sheet.web';
import type * as Native from './picture-files';

export const saveToDevice: typeof Native.saveToDevice = (fileName, jpeg) =>
  offerFile(new File([jpeg], fileName, { type: 'image/jpeg' }));
