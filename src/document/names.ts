import {MAX_NAME_LENGTH} from '@/config/limits';

const COPY_SUFFIX = ' copy';

export function createCopyName(name: string): string {
  const copyName = name + COPY_SUFFIX;
  return copyName.length <= MAX_NAME_LENGTH ? copyName : name;
}
