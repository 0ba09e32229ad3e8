import { useEffect } from 'react';
import { Dimensions, useWindowDimensions, type ScaledSize } from 'react-native';
import { create } from 'zustand';

/** From this width the tabs stand in a rail at the side. */
export const WIDE_FROM = 960;
export const RAIL_WIDTH = 216;

const useHold = create<{ sheets: number; size: ScaledSize | null }>(() => ({ sheets: 0, size: null }));

/** The window's size, for choosing a layout. It stands still while a sheet is open. */
export function useLayoutSize(): ScaledSize {
  const size = useWindowDimensions();
  return useHold((hold) => hold.size) ?? size;
}

/** What the rail leaves of the window's width. */
export function usePageWidth(): number {
  const { width } = useLayoutSize();
  return width >= WIDE_FROM ? width - RAIL_WIDTH : width;
}

/** Another layout mounts its parts afresh, which would close a sheet that one of them opened and lose what was typed. */
export function useHeldLayout(): void {
  useEffect(() => {
    useHold.setState(({ sheets, size }) => ({ sheets: sheets + 1, size: size ?? Dimensions.get('window') }));
    return () =>
      useHold.setState(({ sheets, size }) => ({ sheets: sheets - 1, size: sheets > 1 ? size : null }));
  }, []);
}
