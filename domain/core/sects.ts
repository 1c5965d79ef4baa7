import { z } from 'zod';

export const sects = ['digambar', 'shwetambar', 'other'] as const;
export const sectSchema = z.enum(sects);
export type Sect = z.infer<typeof sectSchema>;
