export const PREVIEW_HOST = '127.0.0.1';
export const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 8090);
export const PREVIEW_URL = `http://${PREVIEW_HOST}:${PREVIEW_PORT}`;

/** `entryPath` is relative to the project root and has no extension. */
export function getBundleUrl(entryPath: string): string {
  return `${PREVIEW_URL}/${entryPath}.bundle?platform=web&dev=true`;
}
