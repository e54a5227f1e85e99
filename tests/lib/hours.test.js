import { DEFAULT_INTERVAL, suggestCopyTargets } from "@/lib/hours";

const OPEN = [DEFAULT_INTERVAL];

it("leaves closed days out of a copy", () => {
  expect(suggestCopyTargets({ weekly: { mon: [], tue: OPEN, wed: OPEN } }, "tue")).toEqual(["tue", "wed"]);
});

it("leaves open days out of a copy of a closed day", () => {
  expect(suggestCopyTargets({ weekly: { mon: [], tue: OPEN, wed: OPEN } }, "mon")).toEqual(["mon"]);
});

it("copies the only open day to the whole week", () => {
  expect(suggestCopyTargets({ weekly: { mon: OPEN } }, "mon")).toHaveLength(7);
});
