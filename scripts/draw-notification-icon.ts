// Android shows only the outline of a notification's icon, so this cuts the sky out of the round mark.
// Run it after draw-icons.ts, and commit the picture.
import path from 'node:path';
import sharp from 'sharp';
import { root } from './run.ts';

/** The sky and the foam are paler than this in green; the sea and the sun are darker. */
const PALE = 170;

const assets = path.join(root, 'app/assets');
const { data, info } = await sharp(path.join(assets, 'splash.png'))
  .raw()
  .toBuffer({ resolveWithObject: true });
for (let at = 0; at < data.length; at += 4) {
  if (data.readUInt8(at + 1) > PALE) data[at + 3] = 0;
  data.fill(255, at, at + 3);
}
await sharp(data, { raw: info }).resize(96).png().toFile(path.join(assets, 'notification-icon.png'));
