/** Maps the day columns of GTFS's calendar.txt to their labels. */
export const WEEKDAY_LABELS = {
  monday: 'Mon',
  tuesday: 'Tue',
  wednesday: 'Wed',
  thursday: 'Thu',
  friday: 'Fri',
  saturday: 'Sat',
  sunday: 'Sun',
};
export const WEEKDAYS = Object.keys(WEEKDAY_LABELS);
export const DAYS_BY_TYPE = {
  WEEKDAY: WEEKDAYS.slice(0, 5),
  SATURDAY: ['saturday'],
  SUNDAY: ['sunday'],
};

/** Returns "Every day", "Mon to Fri" or "Mon, Wed". */
export function formatServiceDays(serviceDays) {
  const days = WEEKDAYS.filter((day) => serviceDays.includes(day));
  const labels = days.map((day) => WEEKDAY_LABELS[day]);
  if (days.length === WEEKDAYS.length) return 'Every day';
  const spanLength = WEEKDAYS.indexOf(days.at(-1)) - WEEKDAYS.indexOf(days[0]) + 1;
  const isRange = days.length > 2 && days.length === spanLength;
  return isRange ? `${labels[0]} to ${labels.at(-1)}` : labels.join(', ');
}
