const RESTRICTIVE_MANUFACTURERS = [
  'xiaomi',
  'huawei',
  'honor',
  'oppo',
  'tecno',
  'infinix',
  'samsung',
] as const;

/** A manufacturer whose own battery manager stops an app that Android has exempted. */
export type RestrictiveManufacturer = (typeof RESTRICTIVE_MANUFACTURERS)[number];

/** `manufacturer` can be a full company name, such as `TECNO MOBILE LIMITED`. */
export function findRestrictiveManufacturer(
  manufacturer: string,
): RestrictiveManufacturer | undefined {
  return RESTRICTIVE_MANUFACTURERS.find(name => manufacturer.toLowerCase().includes(name));
}
