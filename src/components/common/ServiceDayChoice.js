import { intersection, xor } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';

import Notice from './Notice.js';
import PillChip from './PillChip.js';
import Section from './Section.js';
import { WEEKDAY_LABELS, WEEKDAYS } from '../../../core/records/serviceDays.js';
import { spacing } from '../../styles/theme.js';

const ServiceDayChoice = ({ label, value, error, onChange }) => (
  <Section title={label}>
    <View role="group" aria-label={label} style={styles.days}>
      {Object.entries(WEEKDAY_LABELS).map(([day, label]) => (
        <PillChip
          key={day}
          label={label}
          icon={value.includes(day) ? 'check-circle' : 'circle-outline'}
          selected={value.includes(day)}
          onPress={() => onChange(intersection(WEEKDAYS, xor(value, [day])))}
        />
      ))}
    </View>
    {error ? <Notice message={error} /> : null}
  </Section>
);

const styles = StyleSheet.create({
  days: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xxs, columnGap: spacing.sm },
});

export default ServiceDayChoice;
