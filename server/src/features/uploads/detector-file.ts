import { DETECTOR_PATH } from '@surf/core/riders';
import { MODELS, ModelsMissing, readDetector } from '../../services/models/index.ts';
import type { Feature } from '../feature.ts';

/** The cutter looks for rides in the browser, which loads nothing from elsewhere. The file is its makers' public release. */
export const detectorFile: Feature = {
  mount(router, { settings }) {
    let model: Buffer | undefined;
    router.get(DETECTOR_PATH, async (http) => {
      try {
        model ??= Buffer.from(await readDetector(settings.SURF_MODELS_DIR));
      } catch (error) {
        if (!(error instanceof ModelsMissing)) throw error;
        http.status = 404;
        return;
      }
      http.body = model;
      http.etag = MODELS.detector.sha256;
      http.set('Cache-Control', 'no-cache');
      if (http.fresh) http.status = 304;
    });
  },
};
