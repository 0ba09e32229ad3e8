export { ClipGrid, useSelection } from './editor/clip-grid';
export { ClockSheet, type OnMove } from './editor/clock-sheet';
export type { EditableClip } from './editor/editable-clip';
export { PriceField } from './editor/price-field';
export { SelectionBar } from './editor/selection-bar';
export { TimeWarning } from './editor/time-warning';
export { OutingList } from './outing-list';
export { useOutings, useSurfersOut } from './queries';
