// Box numbers, which are unique per owner and never reused.

export function getHighestBoxNumber(db, ownerId) {
  return db.getValue('SELECT max(number) FROM boxNumbers WHERE ownerId = ?', ownerId) ?? 0;
}

/**
 * Returns `proposedNumber` if it was never used. Otherwise the number is above both the server's highest and
 * `clientHighestNumber`, so the client's other queued boxes keep the numbers on their labels.
 */
export function allocateBoxNumber(db, { ownerId, proposedNumber, clientHighestNumber = 0 }) {
  const isAvailable =
    proposedNumber !== undefined &&
    !db.getValue('SELECT 1 FROM boxNumbers WHERE ownerId = ? AND number = ?', ownerId, proposedNumber);
  const number = isAvailable
    ? proposedNumber
    : Math.max(getHighestBoxNumber(db, ownerId), clientHighestNumber) + 1;
  db.run('INSERT INTO boxNumbers (ownerId, number) VALUES (?, ?)', ownerId, number);
  return number;
}
