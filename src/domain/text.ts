import { z } from 'zod';

/** Counts code points, as SQLite's `length` does, so an emoji is not counted twice. */
export function countCharacters(text: string): number {
  return text.length - (text.match(/[\ud800-\udbff][\udc00-\udfff]/g)?.length ?? 0);
}

const NUMBER_FORMAT = new Intl.NumberFormat('en-US');

export function formatNumber(value: number): string {
  return NUMBER_FORMAT.format(value);
}

/** Returns for example "1 entry" or "1,200 entries". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/**
 * Creates the schema of a text field. Text over `maxLength` is rejected, never truncated, with a
 * message for the writer that starts with `subject`, such as "The title".
 */
export function createTextSchema(subject: string, maxLength: number): z.ZodString {
  return (
    z
      .string()
      // expo-sqlite on iOS binds text only up to the first NUL.
      .overwrite((text) => text.replaceAll('\0', ''))
      .superRefine((text, context) => {
        const excessCount = countCharacters(text) - maxLength;
        if (excessCount <= 0) return;
        context.addIssue({
          code: 'custom',
          message: `${subject} is ${formatCount(excessCount, 'character')} over the limit of ${formatNumber(maxLength)}.`,
        });
      })
  );
}

export function isBlank(text: string): boolean {
  return text.trim() === '';
}
