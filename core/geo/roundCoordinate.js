import { round } from 'es-toolkit';

// About 0.1 m.
const DIGIT_COUNT = 6;

export const roundCoordinate = (degrees) => round(degrees, DIGIT_COUNT);
