// Returns the scroll offset nearest to `viewport.offset` that shows `target`, or its top if it does not fit.
const MARGIN = 8;

export function getRevealOffset(viewport, target) {
  const offsetShowingBottom = target.top + target.height + MARGIN - viewport.height;
  const offsetShowingTop = Math.max(target.top - MARGIN, 0);
  return Math.min(Math.max(viewport.offset, offsetShowingBottom), offsetShowingTop);
}
