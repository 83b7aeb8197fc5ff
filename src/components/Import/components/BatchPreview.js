import { StyleSheet, View } from 'react-native';

import LineCard from './LineCard.js';
import { selectTimeZone } from '../../../../core/formats/timeZones.js';
import { formatCount } from '../../../../core/text/formatQuantity.js';
import { spacing } from '../../../styles/theme.js';
import PagedList from '../../common/PagedList.js';
import SecondaryText from '../../common/SecondaryText.js';
import TextButton from '../../common/TextButton.js';
import TimeZoneChoice from '../../common/TimeZoneChoice.js';
import { useServices } from '../../hooks/useServices.js';

const PAGE_SIZE = 12;

/** Several `drafts`, which `lines` holds by line. `onChange` receives the drafts that changed. */
const BatchPreview = ({ drafts, lines, onChange, ...cardProps }) => {
  const { device } = useServices();
  const isAllSelected = drafts.every(({ isSelected }) => isSelected);
  const foreignDrafts = drafts.filter(({ sourceRouteId }) => sourceRouteId === null);

  // The device's own zone gives each ride the offset of its date, summer time included.
  function setTimeZones({ utcOffsetMinutes }) {
    const getDeviceZone = ({ route }) => device.getTimeZone(route.startedAt);
    const isDeviceZone = utcOffsetMinutes === getDeviceZone(foreignDrafts[0]).utcOffsetMinutes;
    const getZone = (draft) =>
      selectTimeZone(isDeviceZone ? null : utcOffsetMinutes, getDeviceZone(draft));
    onChange(
      foreignDrafts.map((draft) => ({ ...draft, route: { ...draft.route, ...getZone(draft) } }))
    );
  }

  return (
    <>
      {foreignDrafts.length > 0 && (
        <TimeZoneChoice
          title="Time zone, by the first ride"
          route={foreignDrafts[0].route}
          onChange={setTimeZones}
        />
      )}
      <View style={styles.heading}>
        <SecondaryText variant="labelLarge" role="heading" aria-level={2} style={styles.title}>
          {formatCount(lines.length, 'line')}
        </SecondaryText>
        <TextButton
          label={isAllSelected ? 'Select none' : 'Select all'}
          onPress={() =>
            onChange(drafts.map((draft) => ({ ...draft, isSelected: !isAllSelected })))
          }
        />
      </View>
      <PagedList
        items={lines}
        pageSize={PAGE_SIZE}
        renderItem={(lineDrafts) => (
          <LineCard key={lineDrafts[0].id} drafts={lineDrafts} onChange={onChange} {...cardProps} />
        )}
      />
    </>
  );
};

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', marginBottom: -spacing.md },
  title: { flex: 1, marginHorizontal: spacing.xs },
});

export default BatchPreview;
