const COMPASS_POINTS = [
  'north',
  'north-east',
  'east',
  'south-east',
  'south',
  'south-west',
  'west',
  'north-west',
];

export const getCompassPoint = (bearingDeg) =>
  COMPASS_POINTS[Math.round(bearingDeg / 45) % COMPASS_POINTS.length];

export const formatHeading = (headingDeg) => `Heading ${getCompassPoint(headingDeg)}`;
