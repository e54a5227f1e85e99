import { serializeCache } from "@/api/cache-persister";

function buildQuery(queryKey, data, dataUpdatedAt = 1) {
  return { queryKey, state: { data, dataUpdatedAt } };
}

function listStoredQueries(queries) {
  return JSON.parse(serializeCache({ clientState: { queries } })).clientState.queries;
}

it("stores only the three latest searches", () => {
  const queries = [1, 2, 3, 4].map((index) => buildQuery(["search", index], [], index));

  expect(listStoredQueries(queries).map(({ queryKey }) => queryKey[1])).toEqual([4, 3, 2]);
});

it("stores only the first three pages", () => {
  const query = buildQuery(["history"], { pages: [1, 2, 3, 4], pageParams: [1, 2, 3, 4] });

  expect(listStoredQueries([query])[0].state.data.pages).toEqual([1, 2, 3]);
});

it("does not store the staff's lists, which name members", () => {
  expect(listStoredQueries([buildQuery(["staff-queue"], [])])).toEqual([]);
});

it("leaves out a query that exceeds the size limit", () => {
  expect(listStoredQueries([buildQuery(["favorites"], "x".repeat(700_000))])).toEqual([]);
});
