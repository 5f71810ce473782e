import {
  exists,
  mkdir,
  moveFile,
  readdir,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import type { Capture } from '../domain/capture/Capture';
import type { CaptureStorage } from '../services/CaptureStorage';

async function deleteIfPresent(path: string): Promise<void> {
  if (await exists(path)) await unlink(path);
}

export function createCaptureStorage(directory: string): CaptureStorage {
  function getCapturePath(captureId: string): string {
    // The file library parses a path as a URI, so `:`, `%` and `#` would change its meaning.
    return `${directory}/${captureId.replace(/[^\w-]/g, '_')}.json`;
  }

  async function readCapture(fileName: string): Promise<Capture> {
    return JSON.parse(await readFile(`${directory}/${fileName}`)) as Capture;
  }

  return {
    async listCaptures() {
      if (!(await exists(directory))) return [];
      const fileNames = await readdir(directory);
      return Promise.all(fileNames.filter(name => name.endsWith('.json')).map(readCapture));
    },
    async saveCapture(capture) {
      const path = getCapturePath(capture.id);
      await mkdir(directory);
      // The rename is atomic, so an interrupted write leaves no partial capture.
      await writeFile(`${path}.tmp`, JSON.stringify(capture));
      await moveFile(`${path}.tmp`, path);
    },
    deleteCapture: captureId => deleteIfPresent(getCapturePath(captureId)),
    deleteAllCaptures: () => deleteIfPresent(directory),
  };
}
