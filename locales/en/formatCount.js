// Joins a count and its noun, which is singular only for a count of 1.
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count} ${count === 1 ? singular : plural}`;
}
