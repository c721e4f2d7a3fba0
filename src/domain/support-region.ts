/** ISO 3166 codes, and `other` for a region without a bundled crisis line. */
export const SUPPORT_REGIONS = ['AU', 'CA', 'IE', 'NZ', 'GB', 'US', 'other'] as const;
export type SupportRegion = (typeof SUPPORT_REGIONS)[number];

export function resolveSupportRegion(regionCode: string | null): SupportRegion {
  return SUPPORT_REGIONS.find((region) => region === regionCode) ?? 'other';
}
