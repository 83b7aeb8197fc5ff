import Card from '../../common/Card.js';
import RadioRow from '../../common/RadioRow.js';
import Section from '../../common/Section.js';

const FORMAT_GROUPS = {
  'Each run': {
    GPX: {
      icon: 'map-marker-path',
      title: 'GPX',
      description: 'Path and stops, for QGIS and other map tools',
    },
    CSV: {
      icon: 'table',
      title: 'Stop table (CSV)',
      description: 'Times and distances, for spreadsheets',
    },
  },
  'Lines and shared stops': {
    STOP_LIST: {
      icon: 'bus-stop',
      title: 'Stop list (CSV)',
      description: 'Each stop once, with its lines',
    },
    GEOJSON: {
      icon: 'map-outline',
      title: 'Stops and lines (GeoJSON)',
      description: 'The stop list and paths, for map tools',
    },
    RUNNING_TIMES: {
      icon: 'timer-outline',
      title: 'Running times (CSV)',
      description: 'Every run at every stop, with typical times',
    },
    GTFS: {
      icon: 'timetable',
      title: 'GTFS feed',
      description: 'For journey planners and scheduling tools',
    },
  },
};

/** The group that holds `initialValue` comes first. */
const FormatChoice = ({ value, initialValue, onChange }) =>
  Object.entries(FORMAT_GROUPS)
    .sort(([, first], [, second]) => Number(initialValue in second) - Number(initialValue in first))
    .map(([title, rows]) => (
      <Section key={title} title={title}>
        <Card role="radiogroup" aria-label={`Format: ${title}`}>
          {Object.entries(rows).map(([format, rowProps]) => (
            <RadioRow
              key={format}
              selected={format === value}
              onPress={() => onChange(format)}
              {...rowProps}
            />
          ))}
        </Card>
      </Section>
    ));

export default FormatChoice;
