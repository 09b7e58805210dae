export * from './colors';
export * from './layout';
export * from './tones';
export * from './typography';
