import { EMPTY_FILTER, searchLines, searchRoutes, searchStops } from './search.js';
import { startSurvey, tapAlong, tapAt } from '../../dev/testing/planarRuns.js';

const createFilter = (query, fields) => ({ ...EMPTY_FILTER, query, ...fields });
const listNames = (matches) => matches.map(({ item }) => item.name);

test.each([
  ['12 École Moderne', 'ecole'],
  ['12 Ecole Moderne', 'E\u0301COLE'],
  ['12 École Moderne', '  moderne\u00a012 '],
  ['Große Straße', 'strasse'],
  ['Tromsø', 'tromso'],
  ['Kadıköy İskele', 'kadikoy iskele'],
  ['Πειραιάς', 'ΠΕΙΡΑΙΑΣ'],
  ["St Mary's", 'mary’s'],
  ['St Mary’s School', 'st marys'],
  ['St Marys', "St. Mary's"],
  ['Saint Denis', 'saint-denis'],
  ['15 College', 'college inbound'],
  ['渋谷駅前', '渋谷'],
  ['15 (short) [a+b]', '(short) [a+'],
])('%s is found by "%s"', (name, query) => {
  const routes = ['77 Broadway', name].map((routeName) => ({
    name: routeName,
    direction: 'INBOUND',
    stops: [],
  }));
  expect(listNames(searchRoutes(null, routes, createFilter(query)))).toEqual([name]);
});

describe('in a survey', () => {
  let network, routes, lines, stops;
  beforeAll(async () => {
    const survey = await startSurvey();
    const schoolFields = {
      name: '63 Academy',
      serviceType: 'SCHOOL',
      direction: null,
      session: 'AM',
    };
    routes = [
      await survey.addRun([
        tapAt(0, 0, { manualName: 'Old Mill' }),
        tapAt(600, 0, { manualName: 'New Park' }),
        tapAt(1200),
      ]),
      await survey.addRun(tapAlong(0, 1200)),
      await survey.addRun([tapAt(0, 900, { manualName: 'Gate' }), [1200, 900]], schoolFields),
    ];
    await survey.transitNetwork.updateStop((await survey.getStop(600)).id, { code: 'NP7' });
    network = await survey.transitNetwork.getNetwork();
    [lines, stops] = [await survey.listLines(), await survey.listStops()];
  });

  test('a route is found by the name that another run gave its stop', () => {
    expect(searchRoutes(network, routes, createFilter('belmont mill'))).toEqual([
      { item: routes[0], stopName: 'Old Mill' },
      { item: routes[1], stopName: 'Old Mill' },
    ]);
  });

  test.each(['old park', 'stop 3', 'unnamed', 'belmont outbound'])(
    '"%s" finds no route',
    (query) => {
      expect(searchRoutes(network, routes, createFilter(query))).toEqual([]);
    }
  );

  test('a line is found by a stop, and a stop by its code', () => {
    expect(listNames(searchLines(network, lines, createFilter('gate')))).toEqual(['63 Academy']);
    expect(listNames(searchStops(lines, stops, createFilter('np7')))).toEqual(['New Park']);
  });

  test('the service type filters all three lists', () => {
    const filter = createFilter('', { serviceType: 'SCHOOL' });
    expect(listNames(searchRoutes(network, routes, filter))).toEqual(['63 Academy']);
    expect(listNames(searchLines(network, lines, filter))).toEqual(['63 Academy']);
    expect(listNames(searchStops(lines, stops, filter))).toEqual(['Gate']);
  });

  test('only an unnamed stop needs attention', () => {
    const filter = createFilter('', { needsAttention: true });
    expect(listNames(searchStops(lines, stops, filter))).toEqual(['Unnamed stop']);
    expect(searchLines(network, lines, filter)).toEqual([]);
  });
});
