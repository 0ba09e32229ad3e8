import { implement } from '@orpc/server';
import { legalContract } from '@surf/core/legal';
import type { Feature } from '../feature.ts';
import type { RequestContext } from '../request.ts';
import { notice } from './notice.ts';
import { privacy } from './privacy.ts';
import { terms } from './terms.ts';

const pages = { notice, terms, privacy };
const api = implement(legalContract).$context<RequestContext>();

export const legalFeature: Feature = {
  routes: {
    legal: api.router({
      page: api.page.handler(({ context, input: { page, locale = context.locale } }) => ({
        sections: pages[page](context.ctx.settings).map(({ heading, text }) => ({
          heading: heading[locale],
          text: text[locale],
        })),
      })),
    }),
  },
};
