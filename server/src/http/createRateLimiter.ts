import { isIPv6 } from 'node:net';
import { getTableName } from 'drizzle-orm';
import type { RequestHandler } from 'express';
import ipaddr from 'ipaddr.js';
import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Database } from '../database/createDatabase.js';
import { rateLimits } from '../database/schema.js';
import { DatabaseUnavailableError, RateLimitError } from '../errors.js';

/** An IPv6 client controls a whole /64 prefix, so the prefix counts as one address. */
function getClientKey(address: string): string {
  if (!isIPv6(address)) {
    return address;
  }
  const parsedAddress = ipaddr.IPv6.parse(address);
  return parsedAddress.isIPv4MappedAddress()
    ? parsedAddress.toIPv4Address().toString()
    : ipaddr.IPv6.networkAddressFromCIDR(`${address}/64`).toString();
}

/**
 * Limits requests per client address. POST requests grant access, so all instances share their
 * count in PostgreSQL. Other requests are counted in memory, which keeps licence checks read-only.
 */
export function createRateLimiter(database: Database, limitPerMinute: number): RequestHandler {
  const limit = { points: limitPerMinute, duration: 60 };
  const localLimiter = new RateLimiterMemory(limit);
  const sharedLimiter = new RateLimiterPostgres({
    ...limit,
    storeClient: database.$client,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
  });

  return async (request, _response, next) => {
    const limiter = request.method === 'POST' ? sharedLimiter : localLimiter;
    // `request.ip` is undefined once the client has disconnected.
    await limiter.consume(getClientKey(request.ip ?? 'unknown')).catch((rejection: unknown) => {
      throw rejection instanceof RateLimiterRes
        ? new RateLimitError(Math.max(1, Math.ceil(rejection.msBeforeNext / 1000)))
        : new DatabaseUnavailableError(rejection);
    });
    next();
  };
}
