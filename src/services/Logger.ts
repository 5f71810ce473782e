/** A message never contains screen text, a phone number, a key or a token. */
export interface Logger {
  warn(message: string): void;
}
