import type { Coordinates } from './place';

const EARTH_RADIUS_MILES = 3958.8;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Great-circle distance, by the haversine formula. */
export function getDistanceMiles(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_MILES * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

interface BoundingBox {
  minLat: number;
  maxLat: number;
  minLng: number;
  maxLng: number;
}

/**
 * Returns the smallest box that contains the circle. A circle that crosses the antimeridian or
 * covers a pole gets every longitude, so that the box remains a single range.
 */
export function getBoundingBox(center: Coordinates, radiusMiles: number): BoundingBox {
  const angularRadius = radiusMiles / EARTH_RADIUS_MILES;
  const latDelta = angularRadius / RADIANS_PER_DEGREE;
  const latRange = { minLat: center.lat - latDelta, maxLat: center.lat + latDelta };
  const fullLngRange = { minLng: -180, maxLng: 180 };
  if (Math.abs(center.lat) + latDelta >= 90) return { ...latRange, ...fullLngRange };

  const lngDelta =
    Math.asin(Math.sin(angularRadius) / Math.cos(center.lat * RADIANS_PER_DEGREE)) /
    RADIANS_PER_DEGREE;
  if (Math.abs(center.lng) + lngDelta >= 180) return { ...latRange, ...fullLngRange };
  return { ...latRange, minLng: center.lng - lngDelta, maxLng: center.lng + lngDelta };
}
