import type { SupportRegion } from '@/domain/support-region';

export interface CrisisLine {
  name: string;
  /** Grouped with spaces, as the service prints it. */
  phoneNumber: string;
  acceptsText: boolean;
  emergencyNumber: string;
}

export const SUPPORT_REGION_LABELS: Record<SupportRegion, string> = {
  AU: 'Australia',
  CA: 'Canada',
  IE: 'Ireland',
  NZ: 'New Zealand',
  GB: 'United Kingdom',
  US: 'United States',
  other: 'Somewhere else',
};

/** docs/release.md requires confirming each value before a release. */
export const CRISIS_LINES: Record<SupportRegion, CrisisLine | null> = {
  AU: { name: 'Lifeline', phoneNumber: '13 11 14', acceptsText: false, emergencyNumber: '000' },
  CA: {
    name: 'Suicide Crisis Helpline',
    phoneNumber: '988',
    acceptsText: true,
    emergencyNumber: '911',
  },
  IE: { name: 'Samaritans', phoneNumber: '116 123', acceptsText: false, emergencyNumber: '112' },
  NZ: { name: 'Need to talk?', phoneNumber: '1737', acceptsText: true, emergencyNumber: '111' },
  GB: { name: 'Samaritans', phoneNumber: '116 123', acceptsText: false, emergencyNumber: '999' },
  US: {
    name: 'Suicide & Crisis Lifeline',
    phoneNumber: '988',
    acceptsText: true,
    emergencyNumber: '911',
  },
  other: null,
};

export const HELPLINE_DIRECTORY_HOST = 'findahelpline.com';
