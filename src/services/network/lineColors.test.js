import { getLineColor, LINE_COLORS } from '../../../core/network/service/lineColors.js';
import { startSurvey, tapAlong } from '../../../dev/testing/planarRuns.js';

const addLine = (survey, name, hour) => survey.addRun(tapAlong(0, 400), { name, hour });

async function getColorsByName({ transitNetwork }) {
  const network = await transitNetwork.getNetwork();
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
