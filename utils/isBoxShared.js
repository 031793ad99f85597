// Whether a box is shared with the user, or by the user with someone else.
export function isBoxShared(box) {
  return box.role !== 'owner' || box.shares.length > 0;
}
