import { contentsOf, type Box } from './boxes.ts';
import { latin1, type FileBytes } from './bytes.ts';

/** Each curve's name for buyers, and the words by which a camera names it. The first that matches counts. */
const LOG_CURVES = {
  's-log3-cine': { name: 'S-Log3', words: /"CaptureGammaEquation"\s+value="s-log3-cine/i },
  's-log3': { name: 'S-Log3', words: /"CaptureGammaEquation"\s+value="s-log3/i },
  's-log2': { name: 'S-Log2', words: /"CaptureGammaEquation"\s+value="s-log2/i },
  'apple-log': { name: 'Apple Log', words: /com\.apple\.rec2020\.apple-log/ },
  'apple-log-2': { name: 'Apple Log 2', words: /com\.apple\.apple-wide-gamut\.apple-log/ },
  'v-log': { name: 'V-Log', words: /<CaptureGamma>\s*V-Log/i },
};
export type LogCurve = keyof typeof LOG_CURVES;

export const logCurveName = (curve: LogCurve): string => LOG_CURVES[curve].name;

/** How a cut names its curve, since the camera's own note stays behind with the recording. */
export const logNote = (curve: LogCurve): string => `log-curve=${curve};`;

/** Apple's box in the sample entry, and those that hold Sony's and Panasonic's XML. */
const NOTE_BOXES = ['logs', 'meta', 'uuid', 'udta'];
/** The XML may follow a thumbnail. */
const MAX_NOTE_BYTES = 256 * 1024;
const MAX_NOTES = 8;

export async function readLogCurve(file: FileBytes, boxes: Box[]): Promise<LogCurve | null> {
  for (const box of boxes.filter(({ type }) => NOTE_BOXES.includes(type)).slice(0, MAX_NOTES)) {
    const bytes = await contentsOf(file, box, MAX_NOTE_BYTES);
    let text = '';
    for (let at = 0; at < bytes.length; at += 256) text += latin1(bytes.subarray(at));
    const curve = (Object.keys(LOG_CURVES) as LogCurve[]).find(
      (each) => LOG_CURVES[each].words.test(text) || text.includes(logNote(each)),
    );
    if (curve) return curve;
  }
  return null;
}
