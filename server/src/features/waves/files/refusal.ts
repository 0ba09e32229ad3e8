import { trackProblems, type TrackProblem } from '@surf/core/waves';
import { Refusal } from '../../../platform/refusal.ts';

export const trackRefusal = (problem: TrackProblem): Refusal =>
  new Refusal(problem === 'track_too_large' ? 413 : 422, problem, trackProblems[problem]);

/** Whatever a decoder throws, other than a refusal of ours, means that the file is damaged. */
export function asDamage(error: unknown): never {
  throw error instanceof Refusal ? error : trackRefusal('track_damaged');
}
