export {PAYLOAD_SCHEMAS} from './payloadSchemas';
export * from './recordSchemas';
export * from './sequenceLimits';
export * from './validateInput';
