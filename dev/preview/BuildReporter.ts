import type { ReportableEvent, Reporter } from 'metro';

/** Tracks the progress of Metro's current build, and prints its errors. */
export class BuildReporter implements Reporter {
  progress = { transformedFileCount: 0, totalFileCount: 0 };

  update(event: ReportableEvent): void {
    if (event.type === 'bundle_transform_progressed') {
      const { transformedFileCount, totalFileCount } = event;
      this.progress = { transformedFileCount, totalFileCount };
    } else if (event.type === 'bundling_error') {
      console.error(event.error.message);
    }
  }
}
