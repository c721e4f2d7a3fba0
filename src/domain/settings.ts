import { z } from 'zod';

import { calendarDateSchema } from './calendar-date';
import { timeOfDaySchema, timestampSchema } from './local-time';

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
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({
  lockEnabled: false,
  onboardingCompleted: false,
});
