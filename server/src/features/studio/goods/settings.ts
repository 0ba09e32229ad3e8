import { z } from 'zod';

export const IMAGE_PLACE = '{image}';

export const goodsSettings = {
  /** The store's address, with `{image}` where the link to the picture goes. */
  GOODS_STORE_URL: z
    .url({ protocol: /^https?$/ })
    .includes(IMAGE_PLACE, { error: `Put ${IMAGE_PLACE} where the link to the picture goes` })
    .optional(),
};
