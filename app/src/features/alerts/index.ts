import type { ReactNode } from 'react';

export const SpotAlertToggle = (_props: { spotId: string }): ReactNode => null;
