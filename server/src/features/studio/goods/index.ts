import { implement } from '@orpc/server';
import { goodsContract } from '@surf/core/studio';
import type { Context } from '../../context.ts';
import type { Feature } from '../../feature.ts';
import { signedIn, type RequestContext } from '../../request.ts';
import { getFrame } from '../gallery.ts';
import { imageLink, mountImages } from './image-link.ts';
import { IMAGE_PLACE } from './settings.ts';
import { mountStandInStore, STAND_IN_PATH } from './stand-in-store.ts';

const api = implement(goodsContract).$context<RequestContext>().use(signedIn);

const usesStandIn = ({ settings }: Context): boolean =>
  settings.SURF_MODE === 'local' && !settings.GOODS_STORE_URL;

export const goodsPart: Feature = {
  routes: {
    goods: api.router({
      link: api.link.handler(async ({ context: { ctx, userId }, input }) => {
        const frame = await getFrame(ctx, userId, input.id);
        const template = usesStandIn(ctx)
          ? `${ctx.publicUrl}${STAND_IN_PATH}?image=${IMAGE_PLACE}`
          : ctx.settings.GOODS_STORE_URL;
        const image = encodeURIComponent(imageLink(ctx, frame.id));
        return { storeUrl: template?.replaceAll(IMAGE_PLACE, image) ?? null };
      }),
    }),
  },
  mount(router, ctx) {
    mountImages(router, ctx);
    if (usesStandIn(ctx)) mountStandInStore(router, ctx);
  },
};
