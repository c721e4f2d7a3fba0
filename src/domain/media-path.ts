import { z } from 'zod';

/** Holds the database and all media, relative to the document directory. */
export const JOURNAL_DIRECTORY = 'journal';
export const MEDIA_DIRECTORY = `${JOURNAL_DIRECTORY}/media`;

/**
 * `journal/media/<uuid>.<extension>`. It is relative to the document directory, whose absolute
 * path changes with an iOS update, and it holds no text from the writer.
 */
export const mediaPathSchema = z
  .string()
  .regex(new RegExp(`^${MEDIA_DIRECTORY}/[0-9a-f-]{36}\\.[a-z0-9]{1,8}$`));
