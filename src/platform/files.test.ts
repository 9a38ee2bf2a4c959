// jest-expo backs expo-file-system with the library's own in-memory native module.
import { createFileService } from './files';

const files = createFileService();
const directoryUri = files.joinPath(files.documentDirectory, 'test');
const getUri = (...segments: string[]): string => files.joinPath(directoryUri, ...segments);

afterEach(() => files.remove(directoryUri));

test('escapes every character that Android rejects in a URI', () => {
  expect(files.joinPath('file:///cache/', 'Block [A] | 50% #1^.pdf')).toBe(
    'file:///cache/Block%20%5BA%5D%20%7C%2050%25%20%231%5E.pdf',
  );
});

test('writes bytes into a directory that does not exist yet', async () => {
  await files.write(getUri('v1', 'faults.bin'), Uint8Array.of(1, 2, 3));

  expect(await files.readBytes(getUri('v1', 'faults.bin'))).toEqual(Uint8Array.of(1, 2, 3));
});

test('replaces the content of an existing file', async () => {
  await files.write(getUri('backup.json'), 'a longer first text');
  await files.write(getUri('backup.json'), 'Avcılar');

  expect(await files.readText(getUri('backup.json'))).toBe('Avcılar');
});

test('rejects a read of a missing file', async () => {
  await expect(files.readBytes(getUri('missing.bin'))).rejects.toThrow();
});

test('moves a file into a directory that does not exist yet', async () => {
  await files.write(getUri('temporary'), 'report');

  await files.move(getUri('temporary'), getUri('pdf', 'report.pdf'));

  expect(await files.exists(getUri('temporary'))).toBe(false);
  expect(await files.readText(getUri('pdf', 'report.pdf'))).toBe('report');
});

test('moves a file over an existing one', async () => {
  await files.write(getUri('temporary'), 'new');
  await files.write(getUri('report.pdf'), 'old');

  await files.move(getUri('temporary'), getUri('report.pdf'));

  expect(await files.readText(getUri('report.pdf'))).toBe('new');
});

test('lists files and directories by their unescaped names', async () => {
  await files.write(getUri('Block [A].pdf'), '');
  await files.write(getUri('v1', 'faults.bin'), '');

  expect((await files.list(directoryUri)).sort()).toEqual(['Block [A].pdf', 'v1']);
});

test('lists a missing directory as empty', async () => {
  expect(await files.list(getUri('missing'))).toEqual([]);
});

test.each([['v1/faults.bin'], ['v1'], ['v1/']])('removes %s', async (path) => {
  await files.write(getUri('v1', 'faults.bin'), '');

  await files.remove(getUri(path));

  expect(await files.exists(getUri('v1', 'faults.bin'))).toBe(false);
});

test('accepts the removal of a missing entry', async () => {
  await expect(files.remove(getUri('missing'))).resolves.toBeUndefined();
});
