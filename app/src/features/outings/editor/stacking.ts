import type { EditableClip } from './editable-clip';

/** Numbers the stacks in the order in which they first appear. A stack of one is no stack. */
export function riderNumbers(clips: EditableClip[]): Map<string | null, number> {
  const stackIds = clips.flatMap(({ stackId }) => stackId ?? []);
  const stacks = [...new Set(stackIds)].filter((id) => stackIds.indexOf(id) !== stackIds.lastIndexOf(id));
  return new Map(stacks.map((id, index) => [id, index + 1]));
}

/**
 * The clips that would be one rider if the chosen ones of an outing were, or none if that changes nothing.
 * A single clip joins the one before it, and joining clips of two stacks joins all of both.
 */
export function sameRider(outing: EditableClip[], chosen: EditableClip[]): EditableClip[] {
  const [first] = chosen;
  const previous = first && chosen.length === 1 ? outing[outing.indexOf(first) - 1] : undefined;
  const riders = previous ? [previous, ...chosen] : chosen;
  if (riders.length < 2 || riders.every(({ stackId }) => stackId && stackId === first?.stackId)) return [];
  const stackIds = new Set(riders.flatMap(({ stackId }) => stackId ?? []));
  return outing.filter((clip) => riders.includes(clip) || (clip.stackId && stackIds.has(clip.stackId)));
}
