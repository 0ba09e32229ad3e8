import { cutsRestored } from './cutter/device/cut-files';
import type * as Engine from './engine';

/** The one way to the engine, which keeps mediabunny and tus out of the app's first load. */
export const loadEngine = (): Promise<typeof Engine> => cutsRestored.then(() => import('./engine'));
