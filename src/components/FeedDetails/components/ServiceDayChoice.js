import { intersection, xor } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';

import { WEEKDAY_LABELS, WEEKDAYS } from '../../../../core/formats/gtfs/feedDetails.js';
import { spacing } from '../../../styles/theme.js';
import Notice from '../../common/Notice.js';
import PillChip from '../../common/PillChip.js';
import Section from '../../common/Section.js';

const ServiceDayChoice = ({ value, error, onChange }) => (
  <Section title="Service days">
    <View role="group" aria-label="Service days" style={styles.days}>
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
