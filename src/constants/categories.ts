import type { Category } from "@/api/generated";
import type { IllustrationName } from "@/constants/illustrations";

type CategoryTraits = {
  illustration: IllustrationName;
  tint: string;
  /** What party_size counts at a facility of this category. */
  partyUnit: "people" | "patients" | "pets";
};

export const CATEGORY_TRAITS: Record<Category, CategoryTraits> = {
  restaurant: { illustration: "restaurant", tint: "#F97316", partyUnit: "people" },
  takeout: { illustration: "takeout", tint: "#EAB308", partyUnit: "people" },
  hospital: { illustration: "hospital", tint: "#3B82F6", partyUnit: "patients" },
  dentist: { illustration: "dentist", tint: "#14B8A6", partyUnit: "patients" },
  pharmacy: { illustration: "pharmacy", tint: "#22C55E", partyUnit: "patients" },
  hair_salon: { illustration: "hairSalon", tint: "#F43F5E", partyUnit: "people" },
  relaxation: { illustration: "relaxation", tint: "#A855F7", partyUnit: "people" },
  osteopathy: { illustration: "osteopathy", tint: "#D97706", partyUnit: "patients" },
  veterinary: { illustration: "veterinary", tint: "#84CC16", partyUnit: "pets" },
  pet_trimming: { illustration: "petTrimming", tint: "#EC4899", partyUnit: "pets" },
  medical_checkup: { illustration: "medicalCheckup", tint: "#6366F1", partyUnit: "patients" },
};

/** In display order. */
export const CATEGORIES = Object.keys(CATEGORY_TRAITS) as Category[];

export const ALL_CATEGORIES_TINT = "#0EA5E9";
export const GIFT_TILE = { illustration: "gift", tint: "#A855F7" } as const;
export const STAR_TILE = { illustration: "star", tint: "#EAB308" } as const;

export function getMenuIcon(category: Category) {
  return category === "restaurant" || category === "takeout" ? "menu" : "service";
}
