import {realpath, stat} from 'node:fs/promises';
import {join, sep} from 'node:path';
import {UserError} from '@/utils/errors';

/**
 * Rejects unless `clip` names a regular file inside `mediaDirectory`, which must
 * be a real path. The result is absolute, so mpv cannot read it as a URL.
 */
export async function resolveClipPath(
  mediaDirectory: string,
  clip: string,
): Promise<string> {
  const path = await realpath(join(mediaDirectory, clip)).catch(() => null);
  if (
    !path?.startsWith(join(mediaDirectory, sep)) ||
    !(await stat(path)).isFile()
  ) {
    throw new UserError('There is no such file in the media folder.');
  }
  return path;
}
