export * from './colors';
export * from './dimensions';
export * from './icons';
export * from './layoutStyles';
export * from './typography';
