// Suggests whom to share a box with, from the shares of the user's other boxes.
const MAX_INVITEE_COUNT = 5;

/** Returns the addresses that `boxes` were last shared with, newest first, except those in `currentShares`. */
export function listRecentInvitees(boxes, currentShares) {
  const shares = boxes
    .flatMap((box) => box.shares)
    .sort((first, second) => second.createdAt - first.createdAt);
  const emails = new Set(shares.map((share) => share.inviteeEmail));
  for (const share of currentShares) emails.delete(share.inviteeEmail);
  return [...emails].slice(0, MAX_INVITEE_COUNT);
}
