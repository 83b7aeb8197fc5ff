// The plan of Alderford, a fictional town. A position is [column, row] on a lattice whose rows
// increase northwards; convertPosition bends the lattice onto the map.
import { round } from 'es-toolkit';

import { translatePoint } from '../../core/geo/sphere.js';

export const TOWN_NAME = 'Alderford';
export const CENTER_POSITION = [14, 10];
export const RIVER = { name: 'River Alder', column: 14, halfWidth: 0.36, rows: [-14, 34] };
const CENTER = { lat: 52.3, lon: -1.5 };
const CELL_SIZE_M = 110;

/** Returns the { lat, lon } of a lattice position. */
export function convertPosition([column, row]) {
  const x = (column - CENTER_POSITION[0]) * CELL_SIZE_M;
  const y = (row - CENTER_POSITION[1]) * CELL_SIZE_M;
  const meanderM = 95 * Math.sin(y / 230) * Math.exp(-((x / 620) ** 2));
  const eastM = x + meanderM + 45 * Math.sin(y / 480 + x / 900) + 0.1 * y;
  const northM = y + 75 * Math.sin(x / 430 + y / 1500) - 0.1 * x;
  const { lat, lon } = translatePoint(CENTER, eastM, northM);
  return { lat: round(lat, 7), lon: round(lon, 7) };
}

const ONE_WAY = { oneway: 'yes' };
const BRIDGE = { bridge: 'yes', layer: '1' };

/** Streets by highway class, as [name, corner positions, extra tags]. Inner corners are rounded. */
export const STREETS = {
  primary: [
    ['Western Road', '-12,10 6,10'],
    ['High Street', '6,10 13,10'],
    ['Town Bridge', '13,10 15,10', BRIDGE],
    ['Station Road', '15,10 22,10'],
    ['Eastfield Road', '22,10 40,10'],
    ['Abbey Road', '6,-12 6,10'],
    ['College Road', '22,10 22,32'],
  ],
  secondary: [
    ['Castle Hill', '6,10 6,32'],
    ['Canal Road', '22,-12 22,10'],
    ['Mill Road', '2,10 2,4 13,4'],
    ['Mill Bridge', '13,4 15,4', BRIDGE],
    ['Foundry Road', '15,4 26,4 26,10'],
    ['Orchard Way', '26,10 26,16 15,16'],
    ['North Bridge', '15,16 13,16', BRIDGE],
    ['Park Road', '13,16 2,16 2,10'],
  ],
  tertiary: [
    ['West Quay', '6,1 13,1 13,19 6,19'],
    ['Riverside Drive', '22,1 15,1 15,20 22,20'],
    ['Market Street', '9,4 9,13', ONE_WAY],
    ['Corn Street', '11,13 11,4', ONE_WAY],
    ['Church Street', '2,13 13,13'],
    ['Victoria Street', '18,1 18,20'],
    ['Infirmary Road', '15,7 29,7 29,10'],
  ],
  residential: [
    ['Sheep Street', '6,9 13,9', ONE_WAY],
    ['Silver Street', '13,11 6,11', ONE_WAY],
    ['Priory Street', '0,10 0,8 13,8'],
    ['Guild Street', '7,12 13,12'],
    ['Friar Lane', '6,7 13,7'],
    ['Tanners Row', '7,6 11,6'],
    ['Brewery Lane', '6,5 13,5'],
    ['Chapel Street', '7,4 7,13'],
    ['Cross Street', '8,7 8,13'],
    ['Bell Lane', '10,1 10,8'],
    ['Wharf Street', '12,5 12,16'],
    ['King Street', '10,10 10,21 6,21'],
    ['Museum Street', '10,14 13,14'],
    ['Albion Place', '10,15 12,15'],
    ['Cloister Walk', '3,8 3,13'],
    ['Vicarage Road', '5,8 5,16'],
    ['Glebe Road', '4,10 4,18'],
    ['Hawthorn Road', '5,11 -1,11 -1,14 5,14'],
    ['Rowan Close', '2,12 0,12'],
    ['Windmill Lane', '1,14 1,18 13,18'],
    ['Beacon Road', '3,17 10,17'],
    ['Highfield Crescent', '3,18 3,20 10,20'],
    ['Keep Street', '8,16 8,20'],
    ['Ferry Lane', '12,16 12,18'],
    ['Meadow Road', '1,8 1,2 13,2'],
    ['Weavers Way', '3,3 10,3'],
    ['Barley Crescent', '4,4 4,-1 8,-1 8,4'],
    ['Weir Close', '12,4 12,2.5'],
    ['Dock Street', '16,4 16,12'],
    ['Albert Street', '17,2 17,12'],
    ['Railway Terrace', '15,9 26,9'],
    ['Union Street', '15,8 22,8'],
    ['Forge Lane', '15,6 19,6'],
    ['Kiln Street', '15,5 19,5'],
    ['Nelson Street', '19,4 19,13'],
    ['Queen Street', '20,7 20,16'],
    ['Signal Street', '21,7 21,12'],
    ['Exchange Street', '15,11 22,11'],
    ['Garden Street', '15,12 26,12'],
    ['Linden Avenue', '18,13 22,13'],
    ['Elm Grove', '18,14 29,14 29,10'],
    ['Maple Road', '20,15 24,15'],
    ['Pippin Road', '24,7 24,19 22,19'],
    ['Russet Drive', '23,10 23,14'],
    ['Bramley Road', '24,11 29,11'],
    ['Damson Close', '28,11 28,13'],
    ['School Lane', '15,17 27,17 27,14'],
    ['Heron Way', '15,18 18,18'],
    ['Willow Walk', '17,16 17,22 22,22'],
    ['Lock Street', '15,3 22,3'],
    ['Navigation Road', '15,2 28,2 28,7'],
    ['Basin Lane', '20,4 20,-1 24,-1 24,7'],
    ['Anvil Street', '22,6 28,6'],
    ['Cooper Street', '22,5 25,5'],
    ['Nightingale Road', '24,8 28,8'],
  ],
};

/** Parks as [name, west column, south row, east column, north row]. */
export const PARKS = [
  ['Abbey Fields', 2.2, 4.2, 6, 8],
  ['Castle Park', 6, 13, 10, 16],
  ['Market Green', 9, 8, 11, 9],
  ['Botanic Garden', 15, 12, 18, 16],
  ['Recreation Ground', 19, 4, 22, 7],
  ['College Green', 18, 17, 22, 20],
  ['Beacon Wood', -5, 15, 0.5, 21],
  ['Eastfield Common', 29.5, 2, 35, 9.5],
];

/** A line serves every stop whose position is on its path. */
export const STOPS = {
  'Abbey Fields': '2,6.5',
  'Barley Crescent': '3.25,4',
  'Abbey Gate': '6.5,4',
  'Old Brewery': '9,4.75',
  'Market Green': '9,7.75',
  Guildhall: '9.75,10',
  'Town Bridge': '12.75,10',
  'Corn Exchange': '15.75,10',
  'Alderford Station': '18.75,10',
  'Signal Street': '21.75,10',
  'Linden Avenue': '22,12.75',
  'Orchard Corner': '22,15.75',
  'Alderford College': '22,18.75',
  'Friar Lane': '11,7.25',
  'Mill Yard': '10.5,4',
  'Town Museum': '13,13.5',
  'North Bridge': '12.5,16',
  'Castle Park': '8.5,16',
  'Castle Gate': '6,14.5',
  'Silver Street': '6,11.25',
  'Botanic Garden': '16.5,16',
  'Garden Street': '18,12.5',
  'Union Street': '18,8.25',
  'Kiln Street': '18,5.25',
  'Mill Bridge': '15.5,4',
  'Glebe Road': '4.5,16',
  'Hawthorn Road': '2,13.5',
  'West End': '2,10.5',
  'Queen Street': '19.75,16',
  'Orchard School': '24.5,16',
  'Elm Grove': '26,13.5',
  'Eastfield Road': '26,10.5',
  'Royal Infirmary': '25.25,7',
  'Recreation Ground': '20.5,7',
};

/** Lines as [ref, name, positions]. Consecutive positions lie on one street. */
export const LINES = [
  ['15', 'College', '2,6.5 9,4 9,10 13,10 15,10 22,10 22,18.75'],
  ['15', 'Abbey Fields', '22,18.75 22,10 15,10 13,10 11,10 11,4 2,6.5'],
  ['1', 'Town Circular', '9,7.75 9,10 13,10 13,16 15,16 18,16 18,4 15,4 13,4 9,4 9,7.75'],
  ['27', 'Infirmary', '12.5,16 6,16 6,10 13,10 15,10 18,10 18,7 25.25,7'],
  ['63', 'Eastfield', '2,6.5 2,10 13,16 15,16 26,10.5'],
];
