import { formatDuration } from '../../../core/text/formatTime.js';

const createWarning = (icon, text) => ({ icon, text, isWarning: true });

/**
 * Returns the lines shown under a stop's name, as the props of DetailLine. `pausedS` is the paused
 * time in its leg, and `isInPathGap` is set if no fixes surround its tap.
 */
export function listStopDetails(stop, { pausedS, isInPathGap }) {
  const { legGap, positionSource, boardingCount, alightingCount, notes } = stop;
  const countText = [
    boardingCount !== null && `${boardingCount} on`,
    alightingCount !== null && `${alightingCount} off`,
  ]
    .filter(Boolean)
    .join(' · ');
  return [
    legGap === 'PAUSE' &&
      createWarning(
        'pause-circle-outline',
        `Paused ${formatDuration(pausedS)} since the previous stop`
      ),
    legGap === 'OUTAGE' && createWarning('crosshairs-off', 'GPS lost since the previous stop'),
    positionSource === 'ESTIMATED' &&
      createWarning(
        'map-marker-question-outline',
        isInPathGap ? 'Position unknown: place it by hand' : 'Estimated position'
      ),
    stop.captureSource === 'AUTOMATIC' && { icon: 'auto-fix', text: 'Noted automatically' },
    countText && { icon: 'account-multiple-outline', text: countText },
    notes && { icon: 'note-text-outline', text: notes, numberOfLines: 1 },
  ].filter(Boolean);
}
