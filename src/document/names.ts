import {MAX_NAME_LENGTH} from '@/config/limits';

const COPY_SUFFIX = ' copy';

export function createCopyName(name: string): string {
  const copyName = name + COPY_SUFFIX;
  return copyName.length <= MAX_NAME_LENGTH ? copyName : name;
}

/** Generates "DMX", "DMX 2" and so on from a base name, skipping `usedNames`. */
export function createNameGenerator(
  usedNames: readonly string[],
): (baseName: string) => string {
  const countByBaseName = new Map<string, number>();
  return baseName => {
    let name: string;
    do {
      const count = (countByBaseName.get(baseName) ?? 0) + 1;
      countByBaseName.set(baseName, count);
      name = count === 1 ? baseName : `${baseName} ${count}`;
    } while (usedNames.includes(name));
    return name;
  };
}
