import type { PremiumFeature } from '@/domain/plan-access';
import type { IconName } from '@/shared/theme/icons';

interface Benefit {
  icon: IconName;
  label: string;
  /** The Paywall's title when this feature opened it. */
  title: string;
}

export const BENEFITS: Record<PremiumFeature, Benefit> = {
  entries: {
    icon: 'infinity',
    label: 'Write without a monthly limit',
    title: 'Room to keep writing',
  },
  media: { icon: 'album', label: 'Albums, photos and voice notes', title: 'Room for memories' },
  history: { icon: 'journey', label: 'Your whole history', title: 'Look further back' },
  summary: {
    icon: 'document',
    label: 'A summary for your therapist',
    title: 'Bring it to a session',
  },
  programs: { icon: 'program', label: 'Guided programs', title: 'One day at a time' },
};
