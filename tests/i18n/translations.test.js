import { i18n } from "@/i18n";
import { en } from "@/i18n/en";
import { ja } from "@/i18n/ja";

function mapPlaceholders(node) {
  if (typeof node === "string") return [...new Set(node.match(/\{\{\w+\}\}/g))].sort();
  return Object.fromEntries(Object.entries(node).map(([key, child]) => [key, mapPlaceholders(child)]));
}

it("uses the same placeholders in both languages", () => {
  expect(mapPlaceholders(ja)).toEqual(mapPlaceholders(en));
});

it.each([
  ["en", 1, "1\u00A0person"],
  ["en", 2, "2\u00A0people"],
  ["ja", 1, "1名"],
  ["ja", 2, "2名"],
])("resolves a plural in %s for count %d without Intl.PluralRules", (lng, count, expected) => {
  expect(i18n.t("party.count.people", { lng, count })).toBe(expected);
});
