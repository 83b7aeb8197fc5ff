import { describeRelation } from './describeRelation.js';
import { startSurvey, tapAlong } from '../../../dev/testing/planarRuns.js';

test('tells a stop’s neighbours from the stops across the road and those on no line', async () => {
  const survey = await startSurvey();
  const routes = [
    await survey.addRun(tapAlong(0, 400, 800, 1200, 1600)),
    await survey.addRun(tapAlong(1600, 800, 0), { direction: 'OUTBOUND' }),
    await survey.addRun(tapAlong(200, 1000), { name: 'Depot run' }),
  ];
  await survey.transitNetwork.setRunOverride(routes[2].id, 'EXCLUDED');
  const [stops, returnStops, unlistedStops] = await Promise.all(routes.map(survey.listRunStops));
  const network = await survey.transitNetwork.getNetwork();
  const labels = [stops[0], stops[2], stops[3], returnStops[1], unlistedStops[0]].map((candidate) =>
    describeRelation(network, stops[1], candidate)
  );
  expect(labels).toEqual(['Previous stop', 'Next stop', null, 'Other direction', 'On no line']);
});
