import { useTranslation } from "react-i18next";

import type { Category } from "@/api/generated";
import { CATEGORY_TRAITS } from "@/constants/categories";

/** Returns a function that formats a party size in the category's unit: "2 people", "1 patient", "3 pets". */
export function usePartyFormat(category: Category) {
  const { t } = useTranslation();
  return (partySize: number) => t(`party.count.${CATEGORY_TRAITS[category].partyUnit}`, { count: partySize });
}
