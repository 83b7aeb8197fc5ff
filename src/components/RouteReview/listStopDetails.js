const LEG_GAP_DETAILS = {
  PAUSE: { icon: 'pause-circle-outline', text: 'Paused since the previous stop', isWarning: true },
  OUTAGE: { icon: 'crosshairs-off', text: 'GPS lost since the previous stop', isWarning: true },
};
const ESTIMATED_DETAIL = {
  icon: 'map-marker-question-outline',
  text: 'Estimated position',
  isWarning: true,
};

/** Returns the lines shown under a stop's name, as the props of DetailLine. */
export function listStopDetails({ legGap, positionSource, boardingCount, alightingCount, notes }) {
  const countText = [
    boardingCount !== null && `${boardingCount} on`,
    alightingCount !== null && `${alightingCount} off`,
  ]
    .filter(Boolean)
    .join(' · ');
  return [
    LEG_GAP_DETAILS[legGap],
    positionSource === 'ESTIMATED' && ESTIMATED_DETAIL,
    countText && { icon: 'account-multiple-outline', text: countText },
    notes && { icon: 'note-text-outline', text: notes, numberOfLines: 1 },
  ].filter(Boolean);
}
