/** Returns `rows` with those in `orderedIds` in that order. Every other row keeps its index. */
export function restoreRowOrder(rows, orderedIds) {
  const indexById = new Map(orderedIds.map((id, index) => [id, index]));
  const knownRows = rows
    .filter(({ id }) => indexById.has(id))
    .sort((first, second) => indexById.get(first.id) - indexById.get(second.id));
  return rows.map((row) => (indexById.has(row.id) ? knownRows.shift() : row));
}
