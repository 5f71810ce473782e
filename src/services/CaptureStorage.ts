import type { Capture } from '../domain/capture/Capture';

/** One file a capture, in the app's private storage. */
export interface CaptureStorage {
  /** In no particular order. */
  listCaptures(): Promise<Capture[]>;
  saveCapture(capture: Capture): Promise<void>;
  deleteCapture(captureId: string): Promise<void>;
  deleteAllCaptures(): Promise<void>;
}
