// Input rules for the profile fields of an account.
import { z } from 'zod';

import { MAX_NAME_LENGTH } from '../../domain/limits.js';
import { normalizeLine } from '../../domain/text.js';
import { isValidTimeZone } from '../reminders/localTime.js';

export const timeZoneSchema = z.string().refine(isValidTimeZone, 'expected an IANA time zone').optional();

/** A device may report a zone that this runtime lacks. It is ignored so that it cannot block a sign-in. */
export const deviceTimeZoneSchema = timeZoneSchema.catch(undefined);

export const displayNameSchema = z
  .string()
  .overwrite(normalizeLine)
  .max(MAX_NAME_LENGTH)
  .transform((name) => name || null)
  .nullish();
