import mockFs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Capture } from '../domain/capture/Capture';
import type { CaptureStorage } from '../services/CaptureStorage';
import { createCaptureStorage } from './createCaptureStorage';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  exists: (path: string) => Promise.resolve(mockFs.existsSync(path)),
  mkdir: (path: string) => mockFs.promises.mkdir(path, { recursive: true }),
  moveFile: (from: string, to: string) => mockFs.promises.rename(from, to),
  readdir: (path: string) => mockFs.promises.readdir(path),
  readFile: (path: string) => mockFs.promises.readFile(path, 'utf8'),
  unlink: (path: string) => mockFs.promises.rm(path, { recursive: true }),
  writeFile: (path: string, content: string) => mockFs.promises.writeFile(path, content),
}));

const CAPTURE: Capture = {
  id: 'first',
  createdAt: '2027-01-09T10:00:00.000Z',
  source: 'A',
  nodeTreeJson: '{"source":"A","windows":[{"text":"قبول"}]}',
};

let temporaryDirectory: string;
let captureDirectory: string;
let storage: CaptureStorage;

beforeEach(() => {
  temporaryDirectory = mockFs.mkdtempSync(join(tmpdir(), 'laqta-'));
  captureDirectory = join(temporaryDirectory, 'captures');
  storage = createCaptureStorage(captureDirectory);
});
afterEach(() => mockFs.rmSync(temporaryDirectory, { recursive: true }));

test('lists a saved capture', async () => {
  await storage.saveCapture(CAPTURE);

  expect(await storage.listCaptures()).toEqual([CAPTURE]);
});

test('ignores the file of an interrupted write', async () => {
  mockFs.mkdirSync(captureDirectory);
  mockFs.writeFileSync(join(captureDirectory, 'first.json.tmp'), '{"id":');

  expect(await storage.listCaptures()).toEqual([]);
});

test('keeps URI and path syntax out of the file name', async () => {
  await storage.saveCapture({ ...CAPTURE, id: '10:00/A' });

  expect(mockFs.readdirSync(captureDirectory)).toEqual(['10_00_A.json']);
});

test('deletes only the named capture', async () => {
  await storage.saveCapture(CAPTURE);
  await storage.saveCapture({ ...CAPTURE, id: 'second' });

  await storage.deleteCapture('second');

  expect(await storage.listCaptures()).toEqual([CAPTURE]);
});

test('deletes all captures', async () => {
  await storage.saveCapture(CAPTURE);

  await storage.deleteAllCaptures();

  expect(await storage.listCaptures()).toEqual([]);
});

test('deletes all captures when none was ever saved', async () => {
  await expect(storage.deleteAllCaptures()).resolves.toBeUndefined();
});
