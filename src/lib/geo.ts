import { getDistance } from "geolib";

export type Position = { lat: number; lng: number };

export function formatDistance(origin: Position, destination: Position): string {
  const distanceMeters = Math.max(10, Math.round(getDistance(origin, destination) / 10) * 10);
  if (distanceMeters < 1000) return `${distanceMeters} m`;
  return `${(distanceMeters / 1000).toFixed(distanceMeters < 10_000 ? 1 : 0)} km`;
}

export function buildMapsUrl({ lat, lng }: Position): string {
  return `https://www.google.com/maps/search/?api=1&query=${lat},${lng}`;
}
