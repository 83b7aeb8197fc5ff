// Proposes the line and direction of other tools' rides. A line here is { fields, number, rides }, where
// `fields` is null until it is named. A reference is a path that is known to belong to a line:
// { line, nameKey, outline, direction }.
import { compact, countBy, maxBy, uniq } from 'es-toolkit';

import { createLineFields, OPPOSITE_DIRECTIONS } from './lineFields.js';
import { getLengthM, matchPaths } from './matchPaths.js';
import { nameLines } from './nameLines.js';
import { computeDistanceM } from '../../../geo/sphere.js';
import { getNameKey } from '../../../network/lineKey.js';
import { getRouteOutline } from '../../../route/outline.js';
import { getRouteNumber } from '../../../text/routeLabels.js';
import { forEachItem } from '../../progress.js';
import { listTerminusNames } from '../stops/listStops.js';

// The share of their length that two paths of one line have in common, by what their names say.
const MIN_SHARES = { SAME_NUMBER: 0, SAME_NAME: 0.5, UNKNOWN: 0.75, OTHER_NUMBER: 0.85 };
// A path this much like a reference adds nothing as a further one.
const MIN_REDUNDANT_SHARE = 0.9;
const MAX_REFERENCE_COUNT = 6;
const MAX_LOOP_GAP_SHARE = 0.05;
// Stoptrace's own file names hold the direction.
const DIRECTION_PATTERN = /\b(inbound|outbound)\b/i;

const getNumber = (name) =>
  getRouteNumber(name.replace(/-/g, ' '))?.replace(/^0+(?=\d)/, '') ?? null;

function proposeDirection({ name, outline }, match) {
  const statedDirection = DIRECTION_PATTERN.exec(name)?.[1].toUpperCase();
  if (statedDirection) return statedDirection;
  if (match) {
    const { direction } = match.reference;
    return match.isReversed ? OPPOSITE_DIRECTIONS[direction] : direction;
  }
  const gapM = computeDistanceM(outline[0], outline.at(-1));
  return gapM < MAX_LOOP_GAP_SHARE * getLengthM(outline) ? 'LOOP' : 'OUTBOUND';
}

const createLine = (fields, number) => ({ fields, number, rides: [], referenceCount: 0 });

const createReference = (fields, outline, direction) => ({
  line: createLine(fields, getNumber(fields.name)),
  nameKey: getNameKey(fields.name),
  outline,
  direction,
});

function compareNames({ number, nameKey }, reference) {
  if (number && reference.line.number) {
    return number === reference.line.number ? 'SAME_NUMBER' : 'OTHER_NUMBER';
  }
  return nameKey && nameKey === reference.nameKey ? 'SAME_NAME' : 'UNKNOWN';
}

const hasService = ({ fields }) => Boolean(fields.name && (fields.direction ?? fields.session));

/**
 * Returns `drafts`, which are in time order, with complete `fields`. A ride joins the line, among
 * `knownLines` and those of earlier drafts, whose path it follows best in either direction.
 */
export async function proposeLines(drafts, { knownLines, labels, onProgress }) {
  const references = [
    ...knownLines.flatMap((line) =>
      line.patterns.map(({ outline, direction }) => createReference(line, outline, direction))
    ),
    ...drafts
      .filter(hasService)
      .map(({ fields, route }) =>
        createReference(fields, getRouteOutline(route), fields.direction)
      ),
  ].filter(({ outline }) => outline.length > 1);
  const usedNameKeys = references.map(({ nameKey }) => nameKey);
  const rides = drafts
    .filter((draft) => !hasService(draft))
    .map((draft) => {
      const { name } = draft.fields;
      const outline = getRouteOutline(draft.route);
      return { draft, name, nameKey: getNameKey(name), number: getNumber(name), outline };
    });
  // A number that only one ride has may be a file's serial number.
  const numberCounts = countBy(
    [...references.map(({ line }) => line), ...rides],
    ({ number }) => number
  );

  function findMatch(ride, reference) {
    const relation = compareNames(ride, reference);
    if (relation === 'OTHER_NUMBER' && numberCounts[ride.number] > 1) return null;
    const match = matchPaths(ride.outline, reference.outline, MIN_SHARES[relation]);
    return match && { ...match, reference, score: match.share - MIN_SHARES[relation] };
  }

  function assignRide(ride) {
    const matches = compact(references.map((reference) => findMatch(ride, reference)));
    const match = maxBy(matches, ({ score }) => score);
    ride.line = match?.reference.line ?? createLine(null, null);
    if (!ride.line.fields) ride.line.number ??= ride.number;
    ride.direction = proposeDirection(ride, match);
    ride.line.rides.push(ride);
    const isRedundant = match?.share >= MIN_REDUNDANT_SHARE && !match.isReversed;
    if (!isRedundant && ride.line.referenceCount++ < MAX_REFERENCE_COUNT) references.push(ride);
  }
  await forEachItem(rides, assignRide, onProgress);

  const newLines = uniq(rides.map(({ line }) => line)).filter(({ fields }) => !fields);
  const names = nameLines(
    newLines.map((line) => ({
      rideNames: line.rides.map(({ name }) => name),
      terminusNames: listTerminusNames(line.rides[0].draft, labels),
    })),
    usedNameKeys
  );
  newLines.forEach((line, index) => {
    line.fields = { name: names[index], serviceType: 'REGULAR' };
  });
  const fieldsByDraft = new Map(
    rides.map(({ draft, line, direction }) => [
      draft,
      createLineFields(line.fields, direction, draft.route),
    ])
  );
  return drafts.map((draft) => ({ ...draft, fields: fieldsByDraft.get(draft) ?? draft.fields }));
}
