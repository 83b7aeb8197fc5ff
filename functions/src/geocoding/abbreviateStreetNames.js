const DIRECTIONS = {
  North: 'N',
  East: 'E',
  South: 'S',
  West: 'W',
  Northeast: 'NE',
  Northwest: 'NW',
  Southeast: 'SE',
  Southwest: 'SW',
};
const STREET_TYPES = {
  Avenue: 'Ave',
  Boulevard: 'Blvd',
  Court: 'Ct',
  Drive: 'Dr',
  Highway: 'Hwy',
  Lane: 'Ln',
  Parkway: 'Pkwy',
  Place: 'Pl',
  Road: 'Rd',
  Street: 'St',
  Terrace: 'Ter',
};

const DIRECTION = `(?:${Object.keys(DIRECTIONS).join('|')})`;
const STREET_TYPE = `(?:${Object.keys(STREET_TYPES).join('|')})`;
// In "North Street" the direction is the name itself, not an affix.
const DIRECTION_AFFIX_PATTERN = new RegExp(
  `^${DIRECTION}(?= (?!${STREET_TYPE}$))|(?<= ${STREET_TYPE} )${DIRECTION}$`
);
const STREET_TYPE_PATTERN = new RegExp(`(?<= )${STREET_TYPE}(?=( [NESW]{1,2})?$)`);

const getDirectionAffix = (name) => DIRECTIONS[DIRECTION_AFFIX_PATTERN.exec(name)?.[0]] ?? '';

/**
 * Returns the street `names` of one location, abbreviated as on North American signs ("NW 23rd
 * Ave") if one has a quadrant affix or both have a direction affix. Other names are unchanged.
 */
export function abbreviateStreetNames(names) {
  const affixes = names.map(getDirectionAffix).filter(Boolean);
  const isAddressGrid = affixes.length > 1 || affixes.some((affix) => affix.length === 2);
  if (!isAddressGrid) return names;
  return names.map((name) =>
    name
      .replace(DIRECTION_AFFIX_PATTERN, (direction) => DIRECTIONS[direction])
      .replace(STREET_TYPE_PATTERN, (streetType) => STREET_TYPES[streetType])
  );
}
