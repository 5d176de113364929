import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { keepLocalCopy, pick } from '@react-native-documents/picker';
import Share from 'react-native-share';
import { createFileAccess } from '../fileAccess';
import { CachesDirectoryPath } from './fakeFileSystem';
import { setPlatform } from './fakePlatform';

jest.mock('@dr.pogodin/react-native-fs', () => require('./fakeFileSystem'));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({
  ...jest.requireActual('../../../node_modules/@react-native-documents/picker/src/errors'),
  types: { allFiles: '*/*' },
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
}));

let fileAccess;

function listCachedFiles() {
  return readdirSync(CachesDirectoryPath, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => entry.name);
}

/** The content of each document is its URI. */
function pickDocuments(documents) {
  pick.mockResolvedValue(documents);
  return fileAccess.pickFiles({ allowMultiple: true });
}

function shareFile(write, name = 'workout.csv') {
  return fileAccess.shareFile({ name, mimeType: 'text/csv', write });
}

function getSharedPath() {
  return fileURLToPath(Share.open.mock.lastCall[0].url);
}

beforeEach(() => {
  setPlatform('ios');
  keepLocalCopy.mockImplementation(async ({ files: [{ uri, fileName }] }) => {
    const path = `${mkdtempSync(`${CachesDirectoryPath}/copy`)}/${fileName}`;
    writeFileSync(path, uri);
    return [{ status: 'success', sourceUri: uri, localUri: pathToFileURL(path).href }];
  });
  Share.open.mockResolvedValue({ success: true });
  fileAccess = createFileAccess();
});

afterAll(() => rmSync(CachesDirectoryPath, { recursive: true }));

it.each([
  [0, 4, '0123'],
  [8, 4, '89'],
  [10, 4, ''],
  [2, 0, ''],
])('reads from position %i up to %i bytes of a picked file', async (position, length, expected) => {
  const [file] = await pickDocuments([{ uri: '0123456789', name: 'row.tcx' }]);
  expect(Buffer.from(await file.readBytes(position, length)).toString()).toBe(expected);
});

it('keeps picked files apart when their names are equal or unsafe as paths', async () => {
  const name = '../100% #1.csv';
  const files = await pickDocuments([
    { uri: 'a', name },
    { uri: 'bb', name },
  ]);
  expect(files).toMatchObject([
    { name, sizeBytes: 1 },
    { name, sizeBytes: 2 },
  ]);
  expect(Buffer.from(await files[0].readBytes(0, 9)).toString()).toBe('a');
});

it('returns no files when the picker is cancelled', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
  expect(await fileAccess.pickFiles({ allowMultiple: false })).toEqual([]);
});

it('names the file and the cause when a copy fails', async () => {
  keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'No space left' }]);
  await expect(pickDocuments([{ uri: 'a', name: 'row.tcx' }])).rejects.toThrow(
    'Cannot copy row.tcx: No space left',
  );
});

it('shares text chunks as UTF-8 and byte chunks unchanged', async () => {
  await shareFile(async append => {
    await append('é');
    await append(Uint8Array.of(0, 255));
  });
  expect([...readFileSync(getSharedPath())]).toEqual([0xc3, 0xa9, 0, 255]);
});

it('shares a file whose name has a slash and URL delimiters', async () => {
  await shareFile(append => append('x'), '2/500 #1?.csv');
  expect(getSharedPath()).toMatch(/\/2-500 #1\?\.csv$/);
  expect(listCachedFiles()).toEqual(['2-500 #1?.csv']);
});

it('removes a partly written file', async () => {
  await expect(shareFile(() => Promise.reject(new Error('cancelled')))).rejects.toThrow(
    'cancelled',
  );
  expect(listCachedFiles()).toEqual([]);
});

it('reports a dismissed share sheet as cancelled', async () => {
  Share.open.mockImplementation(async ({ failOnCancel = true }) => {
    if (failOnCancel) {
      throw new Error('User did not share');
    }
    return { success: false, dismissedAction: true };
  });
  expect(await fileAccess.shareText('2000 m')).toBe('cancelled');
});

it('reports no cancellation on Android, where most receiving apps set no result', async () => {
  setPlatform('android');
  Share.open.mockResolvedValue({ success: false, message: 'CANCELED' });
  expect(await fileAccess.shareText('2000 m')).toBe('unknown');
});

it('removes picked and shared files at the next launch', async () => {
  await pickDocuments([{ uri: 'a', name: 'row.tcx' }]);
  await shareFile(append => append('x'));
  expect(listCachedFiles()).toHaveLength(2);
  fileAccess = createFileAccess();
  await pickDocuments([]);
  expect(readdirSync(CachesDirectoryPath)).toEqual([]);
});
