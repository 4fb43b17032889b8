export * from './outputs';
export * from './payloads';
export * from './playback';
export * from './records';
export * from './result';
export * from './rig';
export * from './time';
export * from './workspace';
