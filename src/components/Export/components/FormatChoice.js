import Card from '../../common/Card.js';
import RadioRow from '../../common/RadioRow.js';
import Section from '../../common/Section.js';

const FORMAT_ROWS = {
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
  GTFS: {
    icon: 'timetable',
    title: 'Draft GTFS feed',
    description: 'For scheduling tools and journey planners',
  },
};

const FormatChoice = ({ value, onChange }) => (
  <Section title="Format">
    <Card role="radiogroup" aria-label="Format">
      {Object.entries(FORMAT_ROWS).map(([format, rowProps]) => (
        <RadioRow
          key={format}
          selected={format === value}
          onPress={() => onChange(format)}
          {...rowProps}
        />
      ))}
    </Card>
  </Section>
);

export default FormatChoice;
