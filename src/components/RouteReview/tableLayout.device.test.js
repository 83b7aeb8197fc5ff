import { computeColumns, layOutRows } from './tableLayout.js';
import { createStop } from '../../../core/route/routeRecord.js';

const createColumns = (tableWidth, fontScale) =>
  computeColumns({ tableWidth, fontScale, uses24HourClock: true });
const layOutStops = (stopFields, columns) =>
  layOutRows(
    stopFields.map((fields) => ({ stop: createStop({ positionSource: 'FIX', ...fields }) })),
    columns
  );

test('figures move under the name on a small phone and with large text', () => {
  const variants = [createColumns(390, 1), createColumns(320, 1), createColumns(390, 2)];
  expect(variants.map(({ isStacked }) => isStacked)).toEqual([false, true, true]);
});

test('rows grow with their names and details, and their offsets accumulate', () => {
  const stopFields = [
    { name: 'Stop 1' },
    { name: 'NW Vaughn Street at NW 30th Avenue', notes: 'Shelter' },
    { name: '東京都庁前バスターミナル西口・新宿中央公園方面のりば' },
  ];
  expect(layOutStops(stopFields, createColumns(390, 1))).toMatchObject([
    { nameLineCount: 1, offset: 0, length: 48 },
    { nameLineCount: 2, offset: 48, length: 70 },
    { nameLineCount: 3, offset: 118, length: 72 },
  ]);
});
