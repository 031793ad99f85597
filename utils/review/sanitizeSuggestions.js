// Converts the detector's output to suggestions that are valid as items.
import { z } from 'zod';

import { MAX_NAME_LENGTH, MIN_QUANTITY } from '../../domain/limits.js';
import { normalizeLine } from '../../domain/text.js';
import { clampQuantity } from '../quantities.js';

const MAX_ALTERNATIVE_COUNT = 3;

const truncatedNameSchema = z
  .string()
  .transform((name) => normalizeLine(name).slice(0, MAX_NAME_LENGTH).trim())
  .catch('');

const regionSchema = z.object({
  x: z.number(),
  y: z.number(),
  width: z.number().positive(),
  height: z.number().positive(),
});

const suggestionSchema = z.object({
  name: truncatedNameSchema,
  quantity: z.number().transform(clampQuantity).catch(MIN_QUANTITY),
  isLikely: z.boolean().catch(true),
  alternatives: z.array(truncatedNameSchema).catch([]),
  regions: z.array(regionSchema).catch([]),
});

/** Drops each of `rows` that has no name, and repairs the other fields. */
export function sanitizeSuggestions(rows) {
  return rows
    .map((row) => suggestionSchema.safeParse(row).data)
    .filter((suggestion) => suggestion?.name)
    .map((suggestion) => ({
      ...suggestion,
      alternatives: [...new Set(suggestion.alternatives)]
        .filter((name) => name !== '' && name !== suggestion.name)
        .slice(0, MAX_ALTERNATIVE_COUNT),
    }));
}
