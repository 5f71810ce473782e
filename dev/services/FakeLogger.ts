import type { Logger } from '../../src/services/Logger';

export class FakeLogger implements Logger {
  readonly warnings: string[] = [];

  warn(message: string): void {
    this.warnings.push(message);
  }
}
