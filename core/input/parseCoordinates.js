import { round } from 'es-toolkit';

import { AppError } from '../AppError.js';
import { normalizeNumericText } from '../text/normalizeNumericText.js';

const MAX_TEXT_LENGTH = 120;
const DIGIT_COUNT = 7;
const NUMBER = String.raw`(\d+(?:[.,]\d+)?|\.\d+)`;
const ANGLE_PATTERN = new RegExp(
  `^([nsew])? ?([+-])? ?${NUMBER}(?:(?: ?° ?| )${NUMBER}(?:(?: ?' ?| )${NUMBER} ?"?| ?')?| ?°)? ?([nsew])?$`
);
const SEPARATOR_PATTERN = / ?[,;/] ?| /g;
// The first angle of a pair that only its hemisphere letters separate, as in 45.5N122.7W.
const UNSEPARATED_ANGLE_PATTERN = /^[nsew][^a-z ,;/]+(?=[nsew])|^[^a-z ]+[nsew](?=\d.*[nsew]$)/;
// Brackets, trailing punctuation, and the scheme and zoom or uncertainty of a geo URI.
const WRAPPER_PATTERN = /^(?:geo:|[([@ ])+|(?:\?z|;u)=[\d.]+$|[)\].,; ]+$/g;
const LABELS_PATTERN = /^lat(?:itude)?[ :=]*(.+?) ?(?:lon|lng|long|longitude)\b[ :=]*/;

/** Returns { degrees, axis, errorCode } for one latitude or longitude, or null if it is not one. */
function parseAngle(text) {
  const match = ANGLE_PATTERN.exec(text.trim());
  if (!match) return null;
  const [, prefix, sign, degreeText, minuteText, secondText, suffix] = match;
  const hemisphere = prefix ?? suffix;
  const parts = [degreeText, minuteText, secondText].filter(Boolean);
  const isMarked = parts.length === 1 || hemisphere || text.includes('°');
  const hasInnerFraction = parts.slice(0, -1).some((part) => /[.,]/.test(part));
  if ((prefix && suffix) || !isMarked || hasInnerFraction) return null;

  const [degrees, minutes = 0, seconds = 0] = parts.map((part) => Number(part.replace(',', '.')));
  const isNegative = sign === '-' || hemisphere === 's' || hemisphere === 'w';
  let errorCode = null;
  if (minutes >= 60 || seconds >= 60) errorCode = 'MINUTES_OUT_OF_RANGE';
  if (sign && hemisphere) errorCode = 'HEMISPHERE_SIGN_CONFLICT';
  return {
    degrees: round((degrees + minutes / 60 + seconds / 3600) * (isNegative ? -1 : 1), DIGIT_COUNT),
    axis: hemisphere && ('ns'.includes(hemisphere) ? 'lat' : 'lon'),
    errorCode,
  };
}

/** Returns { lat, lon, errorCode }. Latitude is first unless a hemisphere letter says otherwise. */
function combineAngles(first, second) {
  const isReversed = first.axis === 'lon' || second.axis === 'lat';
  // Adding 0 turns -0 into 0.
  const [lat, lon] = (isReversed ? [second, first] : [first, second]).map(
    ({ degrees }) => degrees + 0
  );
  let errorCode = first.errorCode ?? second.errorCode;
  if (first.axis && first.axis === second.axis) errorCode ??= 'HEMISPHERE_REPEATED';
  if (Math.abs(lon) > 180) errorCode ??= 'LONGITUDE_OUT_OF_RANGE';
  if (Math.abs(lat) > 90) {
    const isSwapped = Math.abs(lat) <= 180 && Math.abs(lon) <= 90;
    errorCode ??= isSwapped ? 'COORDINATES_SWAPPED' : 'LATITUDE_OUT_OF_RANGE';
  }
  return { lat, lon, errorCode };
}

/** Returns every way to read `text` as two angles. A comma may be a separator or a decimal mark. */
function listInterpretations(text) {
  const splits = [...text.matchAll(SEPARATOR_PATTERN)].map(({ 0: separator, index }) => [
    text.slice(0, index),
    text.slice(index + separator.length),
  ]);
  return splits
    .map((halves) => halves.map(parseAngle))
    .filter((angles) => angles.every(Boolean))
    .map(([first, second]) => combineAngles(first, second));
}

/**
 * Returns { lat, lon } for decimal degrees, with a point or a comma, or for degrees, minutes and
 * seconds. Throws AppError naming the cause.
 */
export function parseCoordinates(text) {
  const createError = (code) =>
    new AppError(code, `text is not a position: ${text.slice(0, MAX_TEXT_LENGTH)}`);
  if (text.length > MAX_TEXT_LENGTH) throw createError('COORDINATES_UNREADABLE');
  const normalizedText = normalizeNumericText(text)
    .replace(WRAPPER_PATTERN, '')
    .replace(LABELS_PATTERN, '$1 ');
  if (parseAngle(normalizedText)) throw createError('COORDINATES_INCOMPLETE');

  const interpretations = listInterpretations(
    normalizedText.replace(UNSEPARATED_ANGLE_PATTERN, '$& ')
  );
  const points = interpretations.filter(({ errorCode }) => errorCode === null);
  if (points.length > 1) throw createError('COORDINATES_AMBIGUOUS');
  if (points.length === 0) {
    throw createError(interpretations[0]?.errorCode ?? 'COORDINATES_UNREADABLE');
  }
  return { lat: points[0].lat, lon: points[0].lon };
}
