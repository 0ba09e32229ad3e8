import type { ReactNode } from 'react';

export const ForecastChip = (_props: { spotId: string }): ReactNode => null;
export const SpotForecast = (_props: { spotId: string }): ReactNode => null;
