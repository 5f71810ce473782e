/** Its message contains no screen text, so it is safe to log. */
export class InvalidSnapshotError extends Error {
  override name = 'InvalidSnapshotError';
}
