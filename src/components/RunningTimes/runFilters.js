// The choices of the Running times filter, each with its part of the argument of filterRuns.
export const DAY_FILTERS = {
  ALL: { label: 'All days' },
  WEEKDAY: { label: 'Weekdays', dayTypes: ['WEEKDAY'] },
  SATURDAY: { label: 'Saturday', dayTypes: ['SATURDAY'] },
  SUNDAY: { label: 'Sunday', dayTypes: ['SUNDAY'] },
};

const definePeriod = (label, startHour, endHour) => ({
  label,
  startMinute: 60 * startHour,
  endMinute: 60 * endHour,
});

export const PERIOD_FILTERS = {
  ALL: { label: 'All day' },
  MORNING_PEAK: definePeriod('Morning peak', 7, 10),
  DAYTIME: definePeriod('Daytime', 10, 16),
  EVENING_PEAK: definePeriod('Evening peak', 16, 19),
  OFF_HOURS: definePeriod('Late and early', 19, 7),
};

export const UNFILTERED = { days: 'ALL', period: 'ALL' };

export const getFilterCriteria = ({ days, period }) => ({
  ...DAY_FILTERS[days],
  ...PERIOD_FILTERS[period],
});

export const formatFilter = ({ days, period }) =>
  `${DAY_FILTERS[days].label} · ${PERIOD_FILTERS[period].label.toLowerCase()}`;
