import { z } from 'zod';

import { defineCalls } from '../core/calls';
import { idSchema } from '../core/collections';
import { storageKeySchema } from '../storage/keys';
import { lineSchema } from './fields';
import { postDraftSchema } from './postDraft';
import { trustDetailsSchema } from './trustDetails';

/** A facility's label, or a donation category's name. */
export const shortNameSchema = lineSchema(1, 60, 'admin:error.shortName');

const change = <Shape extends z.ZodRawShape>(shape: Shape) => ({
  input: z.strictObject({ placeId: idSchema, ...shape }),
  output: z.object({}),
});

/** The app chooses the id of what it adds, so a call whose answer was lost can be sent again. */
export const adminCalls = defineCalls('admin', {
  editPage: change({ details: trustDetailsSchema }),
  savePost: change({ id: idSchema, draft: postDraftSchema }),
  removePost: change({ id: idSchema }),
  addPhoto: change({ storageKey: storageKeySchema }),
  removePhoto: change({ id: idSchema }),
  chooseHeaderPhoto: change({ id: idSchema }),
  addFacility: change({ id: idSchema, label: shortNameSchema }),
  removeFacility: change({ id: idSchema }),
  saveCategory: change({ id: idSchema, name: shortNameSchema, active: z.boolean() }),
});

export type AdminAction = keyof typeof adminCalls.actions;
export type AdminInput<Action extends AdminAction> = z.input<
  (typeof adminCalls.actions)[Action]['input']
>;
