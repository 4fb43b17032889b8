import {
  mkdirSync,
  mkdtempSync,
  realpathSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import {dirname, join} from 'node:path';
import {resolveClipPath} from '../../../player/clipPath';

const CLIPS = ['intro.mp4', 'act 1/Première.mp4', '--version', '${path};.mp4'];
const rootDirectory = realpathSync(mkdtempSync(join(tmpdir(), 'limecue-')));
const mediaDirectory = join(rootDirectory, 'media');
const outsidePath = join(rootDirectory, 'media-private', 'other.mp4');

beforeAll(() => {
  const clipPaths = CLIPS.map(clip => join(mediaDirectory, clip));
  for (const path of [...clipPaths, outsidePath]) {
    mkdirSync(dirname(path), {recursive: true});
    writeFileSync(path, '');
  }
  symlinkSync(outsidePath, join(mediaDirectory, 'link.mp4'));
});

afterAll(() => rmSync(rootDirectory, {recursive: true}));

test.each(CLIPS)('resolves %j to an absolute path', async clip => {
  expect(await resolveClipPath(mediaDirectory, clip)).toBe(
    `${mediaDirectory}/${clip}`,
  );
});

test.each([
  ['a missing file', 'missing.mp4'],
  ['a directory', 'act 1'],
  ['an empty name', ''],
  ['a zero byte', 'intro.mp4\0'],
  ['a relative path out of the directory', '../media-private/other.mp4'],
  ['an absolute path', outsidePath],
  ['a symbolic link out of the directory', 'link.mp4'],
  ['a URL', `file://${outsidePath}`],
])('refuses %s', async (_description, clip) => {
  await expect(resolveClipPath(mediaDirectory, clip)).rejects.toThrow(
    'no such file',
  );
});
