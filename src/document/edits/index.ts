export {countCuesUsingDevice} from '@/document/devices';

export * from './cueChainEdits';
export * from './cueContentEdits';
export * from './cueCopyEdits';
export * from './cueLabelEdits';
export * from './cueListEdits';
export type {CuePosition} from './cuePlacement';
export type {LinkResolution} from './cueRevision';
export * from './cueTimingEdits';
export * from './curveEdits';
export * from './deviceEdits';
export * from './sequenceEdits';
export * from './setlistEdits';
export {
  deleteTemplate,
  detachCue,
  insertTemplate,
  saveCueAsTemplate,
  updateTemplate,
} from './templateEdits';
export * from './trackEdits';
