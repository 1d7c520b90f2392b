import { limitQueryCache } from "@/store/limitQueryCache";

const MAX_CHARACTERS = 1000;

function buildEntry(fulfilledTimeStamp, fields) {
  return { status: "fulfilled", data: "x".repeat(300), fulfilledTimeStamp, ...fields };
}

function limitQueries(queries) {
  return limitQueryCache({ queries, provided: { keys: {} } }, MAX_CHARACTERS);
}

it("keeps the newest results that fit", () => {
  const cache = limitQueries({ old: buildEntry(1), newest: buildEntry(3), newer: buildEntry(2) });

  expect(Object.keys(cache.queries)).toEqual(["newest", "newer"]);
  expect(JSON.stringify(cache).length).toBeLessThanOrEqual(MAX_CHARACTERS);
});

it("skips an oversized result and keeps older ones", () => {
  const cache = limitQueries({
    old: buildEntry(1),
    oversized: buildEntry(2, { data: "x".repeat(MAX_CHARACTERS) }),
  });

  expect(Object.keys(cache.queries)).toEqual(["old"]);
});

it.each(["pending", "rejected"])("stores the last result of a %s refetch", (status) => {
  const cache = limitQueries({ list: buildEntry(1, { status, error: { status: 500 } }) });

  expect(cache.queries.list).toEqual(buildEntry(1));
});

it("omits a query that never had a result", () => {
  expect(limitQueries({ list: { status: "rejected" } }).queries).toEqual({});
});
