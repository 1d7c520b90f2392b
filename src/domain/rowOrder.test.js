import { restoreRowOrder } from "./rowOrder";

function restoreIdOrder(ids, orderedIds) {
  const rows = ids.map((id) => ({ id }));
  return restoreRowOrder(rows, orderedIds).map(({ id }) => id);
}

it("keeps a row that the server moved to the top at its index", () => {
  expect(restoreIdOrder(["c", "a", "b"], ["a", "b", "c"])).toEqual(["a", "b", "c"]);
});

it("keeps new rows where the server put them", () => {
  expect(restoreIdOrder(["new", "b", "a", "next"], ["a", "b"])).toEqual(["new", "a", "b", "next"]);
});

it("drops a row that the server no longer lists", () => {
  expect(restoreIdOrder(["c", "a"], ["a", "b", "c"])).toEqual(["a", "c"]);
});
