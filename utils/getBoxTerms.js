// Resolves the term ids of a box. The id of a deleted term resolves to nothing.
export function getBoxTerms(box, termsById) {
  return {
    category: termsById[box.categoryId],
    location: termsById[box.locationId],
    tags: box.tagIds.map((tagId) => termsById[tagId]).filter(Boolean),
  };
}
