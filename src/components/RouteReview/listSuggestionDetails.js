import { formatCount } from '../../../core/text/formatQuantity.js';

/** Returns the evidence of a result of rateSuggestions, as the props of DetailLine. */
export function listSuggestionDetails(suggestion) {
  const { isOrigin, otherRunCount, hasBusStop, hasTrafficSignals, duplicatedSeq } = suggestion;
  return [
    isOrigin && { icon: 'flag-outline', text: 'Start of the ride' },
    otherRunCount > 0 && {
      icon: 'repeat',
      text: `A stop on ${formatCount(otherRunCount, 'other run')}`,
    },
    hasBusStop && { icon: 'bus-stop', text: 'Bus stop on the map' },
    hasTrafficSignals && {
      icon: 'traffic-light-outline',
      text: 'Traffic lights on the map',
      isWarning: true,
    },
    duplicatedSeq && {
      icon: 'map-marker-multiple-outline',
      text: `May be the same as stop ${duplicatedSeq}`,
      isWarning: true,
    },
  ].filter(Boolean);
}
