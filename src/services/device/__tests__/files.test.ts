import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createDeviceFiles } from '../files';

// jest-expo backs expo-file-system with an in-memory native module.
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const CSV_FILE = { format: 'csv', fileName: 'awhile-2027-01-11.csv', content: '\uFEFFé' };
const files = createDeviceFiles();
const directory = files.recoveryDirectory;

function failNextWrite() {
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    throw new Error('No space left on device');
  });
}

afterEach(() => {
  jest.restoreAllMocks();
  shareAsync.mockClear();
});

test('an export is shared as UTF-8 with its byte order mark and type', async () => {
  await files.shareFile({ ...CSV_FILE, content: 'An earlier export of the same day' });

  await files.shareFile(CSV_FILE);

  const [uri, options] = shareAsync.mock.lastCall;
  expect([...(await new File(uri).bytes())]).toEqual([0xef, 0xbb, 0xbf, 0xc3, 0xa9]);
  expect(options.mimeType).toBe('text/csv');
});

test('a failed write opens no share sheet', async () => {
  failNextWrite();

  await expect(files.shareFile(CSV_FILE)).rejects.toThrow();

  expect(shareAsync).not.toHaveBeenCalled();
});

test('a picked file gives its size and bytes', async () => {
  const file = new File(Paths.cache, 'picked.csv');
  file.write('a,b');
  jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ result: file, canceled: false });

  const { byteCount, readBytes } = await files.pickFile();

  expect([byteCount, ...(await readBytes())]).toEqual([3, 97, 44, 98]);
});

test('a cancelled picker gives null', async () => {
  jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ result: null, canceled: true });

  expect(await files.pickFile()).toBeNull();
});

test('a recovery file can be written, renamed, read and deleted', async () => {
  expect(await directory.listFiles()).toEqual([]);

  await directory.writeFile('a.json', 'é');
  await directory.renameFile('a.json', 'b.json');
  expect(await directory.listFiles()).toEqual(['b.json']);
  expect(await directory.readFile('b.json')).toBe('é');

  await directory.deleteFile('b.json');
  expect(await directory.listFiles()).toEqual([]);
});

test('a failed recovery write leaves no file under its name', async () => {
  failNextWrite();

  await expect(directory.writeFile('c.json', '{}')).rejects.toThrow();

  expect(await directory.listFiles()).not.toContain('c.json');
});
