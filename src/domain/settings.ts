import { z } from 'zod';

import { anniversaryReminderSchema } from './anniversary';
import { calendarDateSchema } from './calendar-date';
import { timeOfDaySchema, timestampSchema } from './local-time';
import { promptFilterSchema } from './prompt-filter';
import { SUPPORT_REGIONS } from './support-region';

/** A field without a default is required: a stored value that lacks it is treated as corrupt. */
export const settingsSchema = z.object({
  lockEnabled: z.boolean(),
  onboardingCompleted: z.boolean(),
  reminderTime: timeOfDaySchema.nullable().default(null),
  appearance: z.enum(['system', 'light', 'dark']).default('system'),
  lastPromptDate: calendarDateSchema.nullable().default(null),
  todayPromptId: z.string().nullable().default(null),
  lastBackupAt: timestampSchema.nullable().default(null),
  backupReminderShownOn: calendarDateSchema.nullable().default(null),
  backupReminderDismissedOn: calendarDateSchema.nullable().default(null),
  ...promptFilterSchema.shape,
  anniversaryReminders: z.array(anniversaryReminderSchema).default([]),
  /** An anniversary on one of these dates has no card and no notification. */
  dismissedAnniversaryDates: z.array(calendarDateSchema).default([]),
  pastMemoryEnabled: z.boolean().default(false),
  /** On this date Today shows neither a past memory nor the backup reminder. */
  todayCardDismissedOn: calendarDateSchema.nullable().default(null),
  /** `null` follows the phone's region. */
  supportRegion: z.enum(SUPPORT_REGIONS).nullable().default(null),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({
  lockEnabled: false,
  onboardingCompleted: false,
});
