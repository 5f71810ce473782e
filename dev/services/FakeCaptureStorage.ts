import type { Capture } from '../../src/domain/capture/Capture';
import type { CaptureStorage } from '../../src/services/CaptureStorage';

export class FakeCaptureStorage implements CaptureStorage {
  captures: Capture[] = [];
  isFailing = false;

  async listCaptures(): Promise<Capture[]> {
    await this.accessFiles();
    return [...this.captures];
  }

  async saveCapture(capture: Capture): Promise<void> {
    await this.accessFiles();
    this.captures = [...this.captures, capture];
  }

  async deleteCapture(captureId: string): Promise<void> {
    await this.accessFiles();
    this.captures = this.captures.filter(({ id }) => id !== captureId);
  }

  async deleteAllCaptures(): Promise<void> {
    await this.accessFiles();
    this.captures = [];
  }

  private accessFiles(): Promise<void> {
    return this.isFailing ? Promise.reject(new Error('isFailing=true')) : Promise.resolve();
  }
}
