/** LosslessCut names a cut for where it starts and ends in its parent: `GX010123-00.08.20.000-00.08.23.000.mp4`. */
const CUT_RANGE = /[-_ ](\d\d)[.:_](\d\d)[.:_](\d\d)(?:\.(\d{1,3}))?-\d\d[.:_]\d\d[.:_]\d\d(?:\.\d{1,3})?/g;
/** What editors and people add to the name of a part, such as Google Photos' `~2`. A cutback is a turn. */
const CUT_WORD =
  /(?:^|[^a-z])(?:trim(?:med)?|cut|seg(?:ment)?|part|split|scene|edit(?:ed)?|merged)(?![a-z])|~\d+\.|トリミング|切り[出抜]/i;

/**
 * A cut keeps its parent's name and tags, and so its parent's start. Gives how far into the parent the name says
 * that it begins: 0 where the name only shows that it is a cut, and null where it does not.
 */
export function cutOffsetS(fileName: string): number | null {
  const name = fileName.slice(fileName.lastIndexOf('/') + 1);
  // A cut of a cut has both ranges.
  const starts = [...name.matchAll(CUT_RANGE)].map(
    ([, hours, minutes, seconds, fraction = '0']) =>
      Number(hours) * 3600 + Number(minutes) * 60 + Number(`${seconds}.${fraction}`),
  );
  return starts.length > 0 || CUT_WORD.test(name) ? starts.reduce((sum, start) => sum + start, 0) : null;
}
