import { z } from 'zod';

/** A path such as `photos/PLACE/NAME.jpg`. No part starts with a dot, so none leaves its folder. */
export const storageKeySchema = z
  .string()
  .max(700)
  .regex(/^\w[\w.-]*(\/\w[\w.-]*)+$/);

const PUBLIC_FOLDERS = ['photos/', 'ads/', 'media/'];

/** Anyone may read a public file. Every other key is private, and its links expire. */
export const isPublicKey = (key: string): boolean =>
  storageKeySchema.safeParse(key).success &&
  PUBLIC_FOLDERS.some((folder) => key.startsWith(folder));

export const PUBLIC_FILE_FUNCTION = 'publicFile';

/** An address that redirects to a public file, so that showing one takes no call beforehand. */
export const publicFileUrl = (functionsUrl: string, key: string): string =>
  `${functionsUrl}/${PUBLIC_FILE_FUNCTION}?key=${encodeURIComponent(key)}`;
