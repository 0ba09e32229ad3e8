import type { Feature } from '../feature.ts';
import { detectorFile } from './detector-file.ts';
import { expireUploads } from './expire.ts';
import { tellFilmer } from './notices.ts';
import { processClip } from './process.ts';
import { routes } from './routes.ts';
import { startSurvey, surveyMasters } from './survey.ts';
import { mountUploads } from './upload.ts';

export { publishFile } from './publish-file.ts';
export { mendRestoredUploads } from './restored.ts';

export const uploadsFeature: Feature = {
  routes: { clips: routes },
  mount: mountUploads,
  prepare: startSurvey,
  jobs: [processClip, surveyMasters, expireUploads],
  listeners: [tellFilmer],
  parts: [detectorFile],
};
