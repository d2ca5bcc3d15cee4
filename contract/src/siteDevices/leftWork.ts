import * as z from 'zod';
import { errorSchema, idParams, idSchema, instantSchema, textSchema } from '../common';
import { attachmentSchema } from '../files';
import { defineRoutes } from '../route';

export const LEFT_WORK_DAYS = 30;
/** Carries the device's token where the body is not JSON. */
export const SITE_DEVICE_HEADER = 'muster-site-device';
export const SEAL_NONCE_BYTES = 12;
/** More than a browser can store in all. */
export const MAX_LEFT_ITEM_BYTES = 20 * 1024 * 1024;

/** The code of a change that is held back until an earlier answer has been saved or discarded. */
export const WAITS_FOR_ANSWER = 'waitsForAnswer';

/** One outbox entry or draft that a person left on a site device, as it is inside its seal. */
export const leftItemSchema = z.object({
  /** What the device gets back if the item is not sent. */
  stored: z.object({ key: z.string().max(300), value: z.unknown() }),
  /** The request that sends it, named as `POST /tasks` or `message:send`. A draft has none. */
  call: z.object({ name: z.string().max(100), input: z.record(z.string(), z.unknown()) }).optional(),
  /** An item is held back if it `waitsFor` the `subject` of an earlier one that was not sent. */
  subject: textSchema(1, 100).optional(),
  waitsFor: textSchema(1, 100).optional(),
});
export type LeftItem = z.output<typeof leftItemSchema>;

const returnedItemSchema = z.object({
  id: idSchema,
  stored: leftItemSchema.shape.stored,
  problem: errorSchema.loose().nullable(),
  /** The uploads that its files became, by the ids that the device gave them. */
  files: z.record(z.string(), attachmentSchema),
});
export type ReturnedItem = z.output<typeof returnedItemSchema>;

const fromDevice = { method: 'POST', access: 'public' } as const;
const partParams = idParams.extend({ partId: idSchema });

/** `:id` is the sign-in. A part is a nonce and ChaCha20-Poly1305 under that sign-in's `sealKey`, bound to `:partId`. */
export const leftWorkRoutes = defineRoutes({
  end: {
    ...fromDevice,
    path: '/auth/site-sign-ins/:id/end',
    summary: "Ends a sign-in from its site device. With `isEmpty`, no more work is taken in that sign-in's name",
    params: idParams,
    body: z.object({
      isEmpty: z.boolean(),
      /** The device could not hand in some part, which its author is then told. */
      hasLostParts: z.boolean().optional(),
    }),
  },
  sendFile: {
    ...fromDevice,
    path: '/auth/site-sign-ins/:id/files/:partId',
    summary:
      'Takes a sealed file that was left on a site device. Its name is sealed too, bound to `:partId/name`, in hex',
    params: partParams,
    upload: true,
  },
  sendItem: {
    ...fromDevice,
    path: '/auth/site-sign-ins/:id/items/:partId',
    summary: 'Takes a sealed item, and sends it as its author or keeps it for them. The answer does not say which',
    params: partParams,
    query: z.object({ sentAt: instantSchema }),
    upload: true,
  },
  returned: {
    method: 'GET',
    path: '/me/left-work',
    summary: 'The oldest drafts and refused changes that the person left on site devices',
    response: z.object({ items: z.array(returnedItemSchema) }),
  },
  collect: {
    method: 'DELETE',
    path: '/me/left-work/:id',
    summary: 'Forgets one of them, once a device has it again',
    params: idParams,
  },
});
