import {NativeModules} from 'react-native';
import {createFileAccess} from '@/native/files';

const {ReactNativeFs: fileSystem, RNDocumentPicker: picker} = NativeModules;
const files = createFileAccess();
const CANCELLATION = {code: 'OPERATION_CANCELED'};
const TEXT = '{"name":"Café 🎭"}';
const TEXT_BASE64 = Buffer.from(TEXT).toString('base64');

beforeEach(() => {
  picker.pick.mockResolvedValue([
    {uri: 'content://picked', name: 'Picked', size: 21},
  ]);
  picker.keepLocalCopy.mockResolvedValue([
    {status: 'success', localUri: 'file:///app%20data/caches/1/import'},
  ]);
  picker.writeDocuments.mockResolvedValue([
    {uri: 'content://saved', error: null},
  ]);
  fileSystem.readFile.mockResolvedValue(TEXT_BASE64);
});

test.each(['pickTextFile', 'pickSoundFile'])(
  'a cancelled %s resolves to null',
  async methodName => {
    picker.pick.mockRejectedValue(CANCELLATION);
    expect(await files[methodName]()).toBeNull();
  },
);

test('other picker errors reject', async () => {
  picker.pick.mockRejectedValue(new Error('No activity'));
  await expect(files.pickTextFile()).rejects.toThrow('No activity');
});

test('reports the size of a picked file without copying it', async () => {
  expect(await files.pickTextFile()).toMatchObject({byteCount: 21});
  expect(picker.keepLocalCopy).not.toHaveBeenCalled();
});

test('reads a picked file as UTF-8', async () => {
  const file = await files.pickTextFile();
  expect(await file.readText()).toBe(TEXT);
});

test('deletes the temporary copy after a failed read', async () => {
  fileSystem.readFile.mockRejectedValue(new Error('EIO'));
  const file = await files.pickTextFile();
  await expect(file.readText()).rejects.toThrow('EIO');
  expect(fileSystem.unlink).toHaveBeenCalledWith('/app data/caches/1');
});

test('moves a picked sound into the sound directory', async () => {
  const file = await files.pickSoundFile();
  await file.saveAs('id.mp3');
  expect(fileSystem.moveFile).toHaveBeenCalledWith(
    '/app data/caches/1/import',
    '/app data/documents/sounds/id.mp3',
    {},
  );
});

test('a copy with an error status rejects', async () => {
  picker.keepLocalCopy.mockResolvedValue([
    {status: 'error', copyError: 'No space'},
  ]);
  const file = await files.pickSoundFile();
  await expect(file.saveAs('id.mp3')).rejects.toThrow('No space');
});

test('lists sounds by relative URI', async () => {
  fileSystem.readDir.mockResolvedValue([{name: 'id.mp3'}]);
  expect(await files.listSoundUris()).toEqual(['id.mp3']);
});

test('deletes nothing outside the sound directory', async () => {
  await expect(files.deleteSound('../mmkv')).rejects.toThrow(
    'single path segment',
  );
  expect(fileSystem.unlink).not.toHaveBeenCalled();
});

test('writes an export as UTF-8', async () => {
  expect(await files.saveTextFile('Show.json', TEXT)).toBe(true);
  expect(fileSystem.writeFile).toHaveBeenCalledWith(
    '/app data/caches/Show.json',
    TEXT_BASE64,
    {},
  );
});

test('exports a copy from a percent-encoded URL', async () => {
  await files.saveTextFile('100% #1?.json', TEXT);
  expect(picker.writeDocuments.mock.lastCall[0]).toMatchObject({
    sourceUris: ['file:///app%20data/caches/100%25%20%231%3F.json'],
    copy: true,
  });
});

test('a cancelled export resolves to false', async () => {
  picker.writeDocuments.mockRejectedValue(CANCELLATION);
  expect(await files.saveTextFile('Show.json', TEXT)).toBe(false);
});

test('an export with an error field rejects', async () => {
  picker.writeDocuments.mockResolvedValue([{error: 'No output stream'}]);
  await expect(files.saveTextFile('Show.json', TEXT)).rejects.toThrow(
    'No output stream',
  );
});
