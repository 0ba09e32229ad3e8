import { buildServer } from './build-server.ts';
import { buildWeb } from './build-web.ts';

// npm runs this after every install as well. `npm start` and `npm test` skip it there and build what they need.
if (!process.env.SURF_SKIP_BUILD) {
  await buildWeb();
  await buildServer();
}
