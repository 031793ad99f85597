// In-memory boxes and terms for tests of pure functions, as builders and as fast-check arbitraries.
import * as fc from 'fast-check';

export const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 200 };

/** Numbers the boxes from 1. An item may be given as its name. */
export function buildBoxes(...fieldSets) {
  return fieldSets.map(({ items = [], ...fields }, index) => ({
    id: `box-${index}`,
    number: index + 1,
    name: 'Untitled',
    categoryId: null,
    locationId: null,
    tagIds: [],
    notes: null,
    isFavorite: false,
    createdAt: 0,
    updatedAt: 0,
    items: items.map((item) => (typeof item === 'string' ? { name: item } : item)),
    ...fields,
  }));
}

export const TERMS_BY_ID = {
  attic: { id: 'attic', kind: 'location', name: 'Attic' },
  garage: { id: 'garage', kind: 'location', name: 'Garage' },
  holiday: { id: 'holiday', kind: 'category', name: 'Holiday' },
  fragile: { id: 'fragile', kind: 'tag', name: 'Fragile' },
};

export const getNames = (records) => records.map((record) => record.name);

const wordArbitrary = fc.string({ unit: fc.constantFrom(...'bdoBDOéÖжЖ冬07%('), minLength: 1, maxLength: 4 });

export const nameArbitrary = fc
  .array(wordArbitrary, { minLength: 1, maxLength: 3 })
  .map((words) => words.join(' '));

export const boxesArbitrary = fc
  .array(
    fc.record({
      name: nameArbitrary,
      number: fc.integer({ min: 1, max: 9 }),
      isFavorite: fc.boolean(),
      createdAt: fc.nat(5),
      updatedAt: fc.nat(5),
      items: fc.array(nameArbitrary, { minLength: 1, maxLength: 5 }),
    }),
    { minLength: 1, maxLength: 12 },
  )
  .map((fieldSets) => buildBoxes(...fieldSets));
