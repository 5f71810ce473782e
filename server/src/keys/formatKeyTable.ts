import type { KeyGrant } from '../database/schema.js';

type KeyStatus = 'unused' | 'active' | 'unbound' | 'expired' | 'revoked';

const SUPPORT_ID_LENGTH = 8;
// The note comes last, so that right-to-left text cannot reorder the other columns.
const HEADINGS = ['ID', 'ENDING', 'STATUS', 'DAYS', 'ISSUED', 'EXPIRES', 'SUPPORT ID', 'NOTE'];

function getStatus(grant: KeyGrant, now: Date): KeyStatus {
  if (grant.revokedAt) {
    return 'revoked';
  }
  if (!grant.expiresAt) {
    return 'unused';
  }
  if (grant.expiresAt <= now) {
    return 'expired';
  }
  return grant.deviceId ? 'active' : 'unbound';
}

function formatUtcMinute(time: Date): string {
  return `${time.toISOString().slice(0, 'YYYY-MM-DDTHH:mm'.length)}Z`;
}

function getCells(grant: KeyGrant, now: Date): string[] {
  return [
    `id:${grant.id}`,
    grant.keyEnding,
    getStatus(grant, now),
    String(grant.durationDays),
    formatUtcMinute(grant.issuedAt),
    grant.expiresAt ? formatUtcMinute(grant.expiresAt) : '-',
    grant.deviceId?.slice(0, SUPPORT_ID_LENGTH) ?? '-',
    grant.note,
  ];
}

export function formatKeyTable(grants: KeyGrant[], now: Date): string {
  const rows = [HEADINGS, ...grants.map(grant => getCells(grant, now))];
  const columnWidths = HEADINGS.map((_heading, columnIndex) =>
    rows.reduce((width, row) => Math.max(width, row[columnIndex]?.length ?? 0), 0),
  );
  return rows
    .map(row => row.map((cell, columnIndex) => cell.padEnd(columnWidths[columnIndex] ?? 0)))
    .map(cells => cells.join('  ').trimEnd())
    .join('\n');
}
