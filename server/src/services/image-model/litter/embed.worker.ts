import { MODELS, readModel, unlessMissing } from '../../models/index.ts';
import { loadTflite, type RunModel } from '../../models/tflite.ts';
import { answerTasks } from '../../models/thread.ts';

export interface Views {
  modelsDir: string;
  side: number;
  /** Squares of RGB. */
  views: Uint8Array<ArrayBuffer>[];
}

let loaded: { modelsDir: string; embedder: RunModel } | undefined;

answerTasks<Views, Float32Array[]>(async ({ modelsDir, side, views }) => {
  if (loaded?.modelsDir !== modelsDir) {
    const file = await readModel(modelsDir, MODELS.embedder).catch(unlessMissing);
    if (!file) return [[]];
    loaded = { modelsDir, embedder: await loadTflite(file, side) };
  }
  const embeddings: Float32Array[] = [];
  for (const view of views) embeddings.push(...(await loaded.embedder(view)));
  return [embeddings];
});
