import {
  getAccessProblem,
  requestForegroundAccess,
  requestBackgroundAccess,
} from './locationAccess.js';

const GRANTED = {
  isServiceEnabled: true,
  status: 'granted',
  isPrecise: true,
  isBackgroundGranted: false,
};

/** Returns a location adapter whose access changes from `initial` to `answer` at the prompt. */
function createLocation(initial, answer) {
  const prompts = [];
  return {
    prompts,
    getAccess: async () => ({ ...GRANTED, ...(prompts.length > 0 ? answer : initial) }),
    requestForegroundPermission: async () => prompts.push('foreground'),
    requestBackgroundPermission: async () => prompts.push('background'),
  };
}

test.each([
  ['already granted', {}, {}, 0, null],
  ['granted at the prompt', { status: 'undetermined' }, {}, 1, null],
  ['refused', { status: 'undetermined' }, { status: 'denied' }, 1, 'DENIED'],
  ['dismissed', { status: 'undetermined' }, { status: 'undetermined' }, 1, 'DENIED'],
  ['upgraded to precise', { isPrecise: false }, {}, 1, null],
  ['left approximate', { isPrecise: false }, { isPrecise: false }, 1, 'APPROXIMATE'],
  ['switched off', { isServiceEnabled: false, status: 'denied' }, {}, 0, 'SERVICE_OFF'],
])('foreground access that is %s', async (title, initial, answer, promptCount, expectedProblem) => {
  const location = createLocation(initial, answer);
  expect(getAccessProblem(await requestForegroundAccess(location))).toBe(expectedProblem);
  expect(location.prompts).toHaveLength(promptCount);
});

test.each([
  ['is requested after consent', false, true, ['background']],
  ['is not requested without consent', false, false, []],
  ['is not requested once granted', true, true, []],
])('background access %s', async (title, isBackgroundGranted, isAccepted, expectedPrompts) => {
  const location = createLocation();
  await requestBackgroundAccess(location, { isBackgroundGranted }, async () => isAccepted);
  expect(location.prompts).toEqual(expectedPrompts);
});
