/** The user's text for each result of getAccessProblem. */
export const ACCESS_PROBLEM_TEXTS = {
  UNDETERMINED: {
    title: 'Location access needed',
    summary: 'You will be asked when you tap Start',
  },
  SERVICE_OFF: {
    title: 'Location is switched off',
    summary: 'Switch it on to record',
    explanation:
      'Stoptrace needs GPS to record the path and the stops. Switch on Location in your phone’s settings, then try again.',
  },
  DENIED: {
    title: 'Location access is off',
    summary: 'Allow it to record',
    explanation:
      'Stoptrace needs your location to record the path and the stops. In Settings, allow location access for Stoptrace, then try again.',
  },
  APPROXIMATE: {
    title: 'Precise location is off',
    summary: 'Switch it on to record',
    explanation:
      'An approximate location cannot place a bus stop. In Settings, switch on precise location for Stoptrace, then try again.',
  },
};
