export {checkShowFileSize} from './format';
export {parseShowFile} from './parseShowFile';
export {serializeShowFile} from './serializeShowFile';
