const SUPPORT_ID_LENGTH = 8;

/** The prefix by which the server's `keys list` command finds a device. */
export function getSupportId(deviceId: string): string {
  return deviceId.slice(0, SUPPORT_ID_LENGTH);
}

/** Adds `message` to the messaging link as its `text` parameter. */
export function createSupportLink(supportUrl: string, message: string): string {
  const separator = supportUrl.includes('?') ? '&' : '?';
  return `${supportUrl}${separator}text=${encodeURIComponent(message)}`;
}
