const PAGE_SIZE = 50;

/** Thrown by a route to answer with the API's error body. */
export class RouteError extends Error {
  constructor(status, code, message, fields) {
    super(message);
    this.status = status;
    this.body = { code, message, fields };
  }
}

export function paginateRows(rows, { cursor = 0 }) {
  const endIndex = Number(cursor) + PAGE_SIZE;
  return {
    results: rows.slice(Number(cursor), endIndex),
    nextCursor: endIndex < rows.length ? String(endIndex) : null,
  };
}

export function filterBySite(rows, { user, query }) {
  return rows.filter(
    ({ siteId }) => user.siteIds.includes(siteId) && siteId === (query.siteId ?? siteId),
  );
}

export function findInScope(rows, request, id = request.params.id) {
  const record = filterBySite(rows, request).find((row) => row.id === id);
  if (!record) throw new RouteError(404, "not_found", "Not found.");
  return record;
}

/** Tells whether one of `values` contains `searchText`, ignoring case. No search matches all. */
export function matchesSearch(searchText, values) {
  return (
    !searchText || values.some((value) => value?.toLowerCase().includes(searchText.toLowerCase()))
  );
}
