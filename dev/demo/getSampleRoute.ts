import type { Country } from '../../src/domain/country';
import type { Language } from '../../src/domain/settings/Settings';
import { ADDRESSES } from './addresses';

/** Consecutive values of `routeIndex` give different pickups. */
export function getSampleRoute(
  routeIndex: number,
  country: Country,
  language: Language,
): { pickup: string; destination: string } {
  const addresses = ADDRESSES[country];
  const getAddress = (index: number): string =>
    addresses[index % addresses.length]?.[language] ?? '';
  return { pickup: getAddress(routeIndex), destination: getAddress(routeIndex + 5) };
}
