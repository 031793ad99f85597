// Per-field last-write-wins for rows that have a `fieldTimestamps` column.
// Table and field names come from code and parsed schemas, never from raw input.

/** Records `changedAt` for each of `fields` whose stored timestamp is not newer, and returns those fields. */
export function claimFields(db, { table, id, fields, changedAt }) {
  const timestamps = JSON.parse(db.getValue(`SELECT fieldTimestamps FROM ${table} WHERE id = ?`, id));
  const claimedFields = {};
  for (const [name, value] of Object.entries(fields)) {
    if (changedAt < (timestamps[name] ?? 0)) continue;
    timestamps[name] = changedAt;
    claimedFields[name] = value;
  }
  db.run(`UPDATE ${table} SET fieldTimestamps = ? WHERE id = ?`, JSON.stringify(timestamps), id);
  return claimedFields;
}

/** Writes each of `fields` whose stored timestamp is not newer than `changedAt`, and returns those fields. */
export function mergeFields(db, { table, id, fields, changedAt }) {
  const claimedFields = claimFields(db, { table, id, fields, changedAt });
  for (const [name, value] of Object.entries(claimedFields)) {
    db.run(`UPDATE ${table} SET ${name} = ? WHERE id = ?`, value, id);
  }
  return claimedFields;
}
