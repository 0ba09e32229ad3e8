export * from './contract.ts';
export * from './rules.ts';
export * from './daylight.ts';
export * from './tides.ts';
export * from './wave-size.ts';
export * from './wind.ts';
