import { isTrafficSignal, parseBusStop, parseRoad, RoadClass } from './osmTags.js';

const parseTags = (text) => Object.fromEntries(text.split(' ').map((tag) => tag.split('=')));
const parseWay = (text) => parseRoad({ id: 1, refs: [1, 2], tags: parseTags(text) });

test.each([
  'building=yes',
  'highway=footway',
  'highway=proposed bus=yes',
  'highway=platform bus=yes',
  'highway=pedestrian area=yes',
])('%s is no road', (text) => {
  expect(parseWay(text)).toBeNull();
});

test.each([
  ['highway=primary_link', 'MAIN', false],
  ['highway=busway', 'MAIN', true],
  ['highway=service access=no psv=yes', 'MAIN', true],
  ['highway=cycleway bus=designated', 'MAIN', true],
  ['highway=residential bus=no psv=yes', 'MAIN', true],
  ['highway=residential', 'LOCAL', false],
  ['highway=service', 'SERVICE', false],
  ['highway=service service=parking_aisle', 'RESTRICTED', false],
  ['highway=tertiary motor_vehicle=no', 'RESTRICTED', false],
])('%s has class %s', (text, className, isBusRoad) => {
  expect(parseWay(text)).toMatchObject({ roadClass: RoadClass[className], isBusRoad });
});

test.each([
  ['oneway=yes', true],
  ['junction=roundabout', true],
  ['oneway=yes busway=lane', true],
  ['oneway=yes lanes:psv:backward=0', true],
  ['oneway=reversible', false],
  ['oneway=yes oneway:bus=no', false],
  ['oneway=yes busway:left=opposite_lane', false],
  ['oneway=yes psv:lanes:backward=designated', false],
])('for %s, isOneWay is %s', (text, isOneWay) => {
  expect(parseWay(`highway=primary ${text}`).isOneWay).toBe(isOneWay);
});

test('oneway=-1 reverses the nodes', () => {
  expect(parseWay('highway=primary oneway=-1')).toMatchObject({ isOneWay: true, nodeIds: [2, 1] });
});

test.each([
  ['highway=bus_stop name=Depot', { name: 'Depot' }],
  ['public_transport=stop_position bus=yes name=Depot', { name: 'Depot' }],
  ['highway=bus_stop', { name: null }],
  ['public_transport=platform tram=yes name=Depot', null],
])('%s is the bus stop %j', (text, fields) => {
  const node = { id: 1, lat: 2, lon: 3 };
  expect(parseBusStop({ ...node, tags: parseTags(text) })).toEqual(
    fields && { ...node, ...fields }
  );
});

test.each([
  ['highway=traffic_signals', true],
  ['highway=crossing crossing=traffic_signals', true],
  ['highway=crossing crossing=zebra', false],
])('%s is a traffic signal: %s', (text, expected) => {
  expect(isTrafficSignal({ tags: parseTags(text) })).toBe(expected);
});
