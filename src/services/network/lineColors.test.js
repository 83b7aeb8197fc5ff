import { getLineColor, LINE_COLORS } from '../../../core/network/service/lineColors.js';
import { importGpxText } from '../../../dev/testing/gpxFiles.js';
import { createSurvey, startSurvey, tapAlong } from '../../../dev/testing/planarRuns.js';
import { exportRoutes } from '../../../dev/testing/surveyExports.js';
import { createSyncScenario } from '../../../dev/testing/syncScenario.js';

const addLine = (survey, name, hour) => survey.addRun(tapAlong(0, 400), { name, hour });

async function getColorsByName({ transitNetwork }) {
  // This waits for the colours that an edit stores afterwards.
  const network = await transitNetwork.pinIds({});
  return Object.fromEntries(
    [...network.linesById.values()].map((line) => [line.name, getLineColor(network, line)])
  );
}

test('nine lines have nine colours, and a later line changes none', async () => {
  const survey = await startSurvey();
  const names = ['7', '27', '7A', '16', '25', 'N7', '107', 'Airport', '70', '34', '1'];
  let colors = {};
  for (const [index, name] of names.entries()) {
    await addLine(survey, name, index);
    expect(await getColorsByName(survey)).toMatchObject(colors);
    colors = await getColorsByName(survey);
    expect(new Set(Object.values(colors)).size).toBe(Math.min(index + 1, 9));
  }
});

test.each([
  [7, 16],
  [16, 7],
])('the line ridden first keeps its colour when %i is stored before %i', async (...numbers) => {
  const survey = await startSurvey();
  for (const number of numbers) await addLine(survey, String(number), number);
  expect(await getColorsByName(survey)).toEqual({ 7: LINE_COLORS.Olive, 16: LINE_COLORS.Brown });
});

test('choosing a colour for a line changes no other line', async () => {
  const survey = await startSurvey();
  await addLine(survey, '7', 0);
  const [{ patterns }] = await survey.listLines();
  await addLine(survey, '16', 1);
  await survey.transitNetwork.updateService(patterns[0].id, { color: '#003688' });
  expect(await getColorsByName(survey)).toEqual({ 7: '#003688', 16: LINE_COLORS.Brown });
});

describe('lines whose numbers select one colour', () => {
  const { Olive, Brown, Red, Blue } = LINE_COLORS;
  let survey, routes;

  const getLine = async (name) => (await survey.listLines()).find((line) => line.name === name);
  const renameLine = async (name, newName) =>
    survey.transitNetwork.renameLine((await getLine(name)).id, newName);

  beforeEach(async () => {
    survey = await startSurvey();
    routes = {};
    for (const number of [7, 16, 25]) routes[number] = await addLine(survey, `${number}`, number);
    expect(await getColorsByName(survey)).toEqual({ 7: Olive, 16: Brown, 25: Red });
  });

  test('keep their colours when the first is deleted, and new lines differ from them', async () => {
    await survey.editor.deleteRoutes([routes[7].id]);
    expect(await getColorsByName(survey)).toEqual({ 16: Brown, 25: Red });
    for (let number = 30; number < 37; number++) await addLine(survey, `${number}`, number);
    const colors = await getColorsByName(survey);
    expect(colors).toMatchObject({ 16: Brown, 25: Red });
    expect(new Set(Object.values(colors)).size).toBe(9);
  });

  test('keep their colours when the oldest run of the first is deleted', async () => {
    await addLine(survey, '7', 30);
    await survey.editor.deleteRoutes([routes[7].id]);
    expect(await getColorsByName(survey)).toEqual({ 7: Olive, 16: Brown, 25: Red });
  });

  test('keep their colours when the first is renamed, and when that is undone', async () => {
    const edit = await renameLine('7', '3');
    expect(await getColorsByName(survey)).toEqual({ 3: Olive, 16: Brown, 25: Red });
    await survey.editor.undoEdit(edit);
    expect(await getColorsByName(survey)).toEqual({ 7: Olive, 16: Brown, 25: Red });
  });

  test('keep their colours when one joins another', async () => {
    await survey.transitNetwork.pinIds({ lineIds: [(await getLine('7')).id] });
    await survey.transitNetwork.updateService((await getLine('25')).patterns[0].id, {
      headsign: 'Quay',
    });
    await renameLine('7', '25');
    expect(await getColorsByName(survey)).toEqual({ 16: Brown, 25: Red });
  });

  test('keep their colours when an old run becomes a line of its own', async () => {
    await addLine(survey, '7', 8);
    await survey.listLines();
    await survey.editor.updateRouteFields(routes[7].id, { name: '34' });
    expect(await getColorsByName(survey)).toEqual({ 7: Olive, 16: Brown, 25: Red, 34: Blue });
  });

  test('keep their colours when a user gives one of them to the first', async () => {
    const { patterns } = await getLine('7');
    await survey.transitNetwork.updateService(patterns[0].id, { color: Brown });
    expect(await getColorsByName(survey)).toEqual({ 7: Brown, 16: Brown, 25: Red });
  });

  test('keep their colours when an older ride is imported', async () => {
    const source = await startSurvey();
    await addLine(source, '34', 0);
    await importGpxText(survey, await exportRoutes(source, 'GPX'));
    expect(await getColorsByName(survey)).toEqual({ 7: Olive, 16: Brown, 25: Red, 34: Blue });
  });

  test('keep their exported colours when an older line arrives', async () => {
    await exportRoutes(survey, 'GEOJSON');
    await addLine(survey, '34', 0);
    expect(await getColorsByName(survey)).toMatchObject({ 7: Olive, 16: Brown, 25: Red });
  });
});

test('a deletion that changes no colour stores no line', async () => {
  const survey = await startSurvey();
  const { id } = await addLine(survey, '1', 0);
  await addLine(survey, '2', 1);
  await survey.editor.deleteRoutes([id]);
  const { linesById } = await survey.transitNetwork.pinIds({});
  expect([...linesById.values()]).toMatchObject([{ records: [] }]);
});

test.each([0, 1])('a chosen colour replaces a kept one without a conflict (%i)', async (index) => {
  const { deviceA, deviceB } = await createSyncScenario({ name: '7' });
  const devices = [deviceA, deviceB];
  const surveys = devices.map(({ services }) => createSurvey(services));
  const [{ patterns }] = await surveys[0].listLines();
  await surveys[0].transitNetwork.updateService(patterns[0].id, { color: '#003688' });
  await exportRoutes(surveys[1], 'GEOJSON');
  for (const device of [devices[index], ...devices, deviceA]) await device.sync();
  for (const survey of surveys) {
    expect(await survey.listLines()).toMatchObject([
      { records: [{ color: '#003688', alternatives: [] }] },
    ]);
  }
});
