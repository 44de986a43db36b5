import { AREAS } from '../constants/areas';

const KM_PER_DEGREE = 111;
// Roughly the radius of Addis Ababa, where the nearest centre can belong to another sub-city.
const NAME_TOLERANCE_KM = 15;

// A planar estimate is within 4% at Ethiopia's latitudes, which is enough to suggest a name.
const estimateDistanceKm = (a, b) => Math.hypot(a.lat - b.lat, a.lng - b.lng) * KM_PER_DEGREE;

export const findArea = (areaName) => AREAS.find(({ name }) => name === areaName);

export const findNearestArea = (coordinates) =>
  AREAS.reduce((nearest, area) =>
    estimateDistanceKm(area, coordinates) < estimateDistanceKm(nearest, coordinates)
      ? area
      : nearest,
  );

/** Returns whether `area` is almost as close to `coordinates` as the nearest listed area. */
export const isPlausibleArea = (area, coordinates) =>
  estimateDistanceKm(area, coordinates) <=
  estimateDistanceKm(findNearestArea(coordinates), coordinates) + NAME_TOLERANCE_KM;

/** Applies the bounding box that the server accepts. */
export const isInEthiopia = ({ lat, lng }) => lat >= 3 && lat <= 15 && lng >= 32.5 && lng <= 48;
