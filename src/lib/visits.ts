import type { Visit } from "@/api/history";

export function getVisitTime(visit: Visit): string {
  return visit.starts_at;
}
