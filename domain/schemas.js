// Input rules, declared once for the app's forms and the server's routes.
import { z } from 'zod';

import {
  MAX_BOX_NOTES_LENGTH,
  MAX_EMAIL_LENGTH,
  MAX_ITEM_NOTE_LENGTH,
  MAX_NAME_LENGTH,
  MAX_PASSWORD_LENGTH,
  MAX_QUANTITY,
  MAX_REMINDER_NOTE_LENGTH,
  MAX_TAGS_PER_BOX,
  MIN_PASSWORD_LENGTH,
  MIN_QUANTITY,
} from './limits.js';
import { SHARE_ROLES } from './permissions.js';
import { normalizeDigits, normalizeLine } from './text.js';

// Optional multi-line text. A blank value is stored as null.
function createNoteSchema(maxLength) {
  return z
    .string()
    .trim()
    .max(maxLength)
    .transform((text) => text || null)
    .nullable()
    .optional();
}

const nameSchema = z.string().overwrite(normalizeLine).min(1).max(MAX_NAME_LENGTH);

export const idSchema = z.string().toLowerCase().pipe(z.guid());
export const passwordSchema = z.string().normalize('NFC').min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);

export const emailSchema = z
  .string()
  .normalize('NFKC')
  .overwrite(normalizeLine)
  .toLowerCase()
  .min(1)
  .max(MAX_EMAIL_LENGTH)
  .pipe(z.email({ pattern: /^[^\s\p{Cf}@",;:<>()[\]\\]+@(?:[\p{L}\p{N}-]+\.)+[\p{L}\p{N}-]{2,}$/u }));

export const verificationCodeSchema = z
  .string()
  .overwrite((code) => normalizeDigits(code).replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/);

export const boxFieldsSchema = z.object({
  name: nameSchema,
  categoryId: idSchema.nullable().optional(),
  locationId: idSchema.nullable().optional(),
  tagIds: z.array(idSchema).max(MAX_TAGS_PER_BOX).optional(),
  notes: createNoteSchema(MAX_BOX_NOTES_LENGTH),
});

export const boxUpdateSchema = boxFieldsSchema.partial();

export const itemFieldsSchema = z.object({
  name: nameSchema,
  quantity: z.int().min(MIN_QUANTITY).max(MAX_QUANTITY),
  note: createNoteSchema(MAX_ITEM_NOTE_LENGTH),
});

export const itemUpdateSchema = itemFieldsSchema.partial();

export const newItemSchema = itemFieldsSchema.extend({
  id: idSchema,
  source: z.enum(['manual', 'ai']).default('manual'),
});

export const termFieldsSchema = z.object({
  name: nameSchema,
  color: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^#[0-9A-F]{6}$/)
    .optional(),
});

export const termUpdateSchema = termFieldsSchema.partial();

export const reminderSchema = z.object({
  dueDate: z.iso.date(),
  note: createNoteSchema(MAX_REMINDER_NOTE_LENGTH),
});

export const shareSchema = z.object({ email: emailSchema, role: z.enum(SHARE_ROLES) });

export const credentialsSchema = z.object({ email: emailSchema, password: passwordSchema });
