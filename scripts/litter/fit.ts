import { readPhoto } from '../../server/src/services/image-model/litter/check.ts';
import { describePhoto, litterOdds, type Head } from '../../server/src/services/image-model/litter/embed.ts';
import { MODELS, ModelsMissing } from '../../server/src/services/models/index.ts';
import type { Sample } from './samples.ts';

const PENALTY = 1e-4;
const [STEPS, RATE, MOMENTUM] = [300, 4, 0.95];

export type Described = Sample & { features: number[] };

export async function describeAll(samples: Sample[], modelsDir: string): Promise<Described[]> {
  const described: Described[] = [];
  for (const sample of samples) {
    const features = await describePhoto(await readPhoto(sample.photo), modelsDir);
    if (!features) throw new ModelsMissing(modelsDir, MODELS.embedder);
    described.push({ ...sample, features });
  }
  return described;
}

/** Logistic regression by gradient descent, in which litter and the rest weigh the same. */
export function fitHead(samples: Described[]): Head {
  const litter = samples.filter(({ isLitter }) => isLitter).length;
  const head: Head = { bias: 0, weights: samples[0]?.features.map(() => 0) ?? [] };
  const speeds = new Float64Array(head.weights.length);
  for (let step = 0, biasSpeed = 0; step < STEPS; step++) {
    const slopes = Float64Array.from(head.weights, (weight) => PENALTY * weight);
    biasSpeed *= MOMENTUM;
    for (const { features, isLitter } of samples) {
      const chance = 1 / (1 + Math.exp(-litterOdds(head, features)));
      const error = (chance - Number(isLitter)) / (2 * (isLitter ? litter : samples.length - litter));
      for (let i = 0; i < slopes.length; i++) slopes[i] = (slopes[i] ?? 0) + error * (features[i] ?? 0);
      biasSpeed += error;
    }
    head.bias -= RATE * biasSpeed;
    head.weights = head.weights.map((weight, i) => {
      speeds[i] = MOMENTUM * (speeds[i] ?? 0) + (slopes[i] ?? 0);
      return weight - RATE * (speeds[i] ?? 0);
    });
  }
  return head;
}
