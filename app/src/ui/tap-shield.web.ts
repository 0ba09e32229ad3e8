import type { Finger, Shield } from './tap-shield';

export function isUnderFinger(control: unknown, { x, y }: Finger): boolean {
  const top = document.elementsFromPoint(x - scrollX, y - scrollY).find((at) => !at.matches('[data-shield]'));
  return control instanceof Node && control.contains(top ?? null);
}

/** Covers the place of a press, so that a second tap reaches no map, field or video either. */
export function shieldFinger({ x, y, reach }: Finger, { lasts, spares }: Shield): void {
  const cover = document.createElement('div');
  cover.dataset.shield = '';
  // One pixel more than the reach, as a click's position is rounded.
  const half = reach + 1;
  cover.style.cssText = `position: fixed; z-index: 2147483647; touch-action: manipulation; user-select: none;
    left: ${x - scrollX - half}px; top: ${y - scrollY - half}px; width: ${2 * half}px; height: ${2 * half}px`;
  // The first tap may have put the focus in a field.
  cover.onmousedown = (event) => event.preventDefault();
  const follow = (): void => {
    if (!lasts()) return cover.remove();
    if (spares()) cover.remove();
    else if (!cover.isConnected) document.body.append(cover);
    requestAnimationFrame(follow);
  };
  follow();
}
