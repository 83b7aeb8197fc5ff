import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import CheckboxRow from './CheckboxRow.js';
import DraftEditor from './DraftEditor.js';
import { validateRouteFields } from '../../../../core/route/routeFields.js';
import { formatCount } from '../../../../core/text/formatQuantity.js';
import { formatLocalTime, formatRoundedDuration } from '../../../../core/text/formatTime.js';
import { formatService } from '../../../../core/text/routeLabels.js';
import { joinFacts } from '../../../../core/text/typography.js';
import { spacing } from '../../../styles/theme.js';
import Card from '../../common/Card.js';
import ListRow from '../../common/ListRow.js';
import Notice from '../../common/Notice.js';
import RouteThumbnail from '../../common/RouteThumbnail.js';
import StatusBadge from '../../common/StatusBadge.js';
import TextButton from '../../common/TextButton.js';
import { useFormatters } from '../../hooks/useFormatters.js';

function getBadgeProps({ fields, isDuplicate, isSelected }) {
  const { values } = validateRouteFields(fields);
  if (!values && isSelected) {
    return { tone: 'warning', icon: 'pencil-outline', label: 'Needs details' };
  }
  if (isDuplicate) return { icon: 'content-copy', label: 'Already in your list' };
  if (!isSelected) return { icon: 'minus-circle-outline', label: 'Skipped' };
  return { tone: 'success', icon: 'check', label: formatService(values) };
}

/** One track of the preview. The only track of a file is always selected and expanded. */
const DraftItem = ({ draft, index, isOnly, isExpanded, showsErrors, onChange, onExpand }) => {
  const { formatDistance, formatShortTime } = useFormatters();
  const { route, fields, isSelected } = draft;
  const { startedAt, utcOffsetMinutes } = route;
  const title = fields.name.trim() || `Track ${index + 1}`;
  const lines = [
    [
      formatLocalTime(startedAt, utcOffsetMinutes, 'd MMM yyyy'),
      formatShortTime(startedAt, utcOffsetMinutes),
    ],
    [
      formatDistance(route.distanceM),
      formatRoundedDuration(route.durationS),
      formatCount(draft.selectedStopIds.length, 'stop'),
    ],
  ];
  const rowProps = {
    title,
    description: lines.map((parts) => joinFacts(...parts)).join('\n'),
    right: <RouteThumbnail route={{ name: title, thumbnail: route.thumbnail }} />,
  };
  const updateDraft = (changes) => onChange(index, changes);

  return (
    <View style={[styles.item, isExpanded && !isOnly && styles.expandedItem]}>
      {isOnly ? (
        <Card>
          <ListRow {...rowProps} />
        </Card>
      ) : (
        <Card>
          <CheckboxRow
            checked={isSelected}
            onPress={() => updateDraft({ isSelected: !isSelected })}
            {...rowProps}
          />
          <View style={styles.actions}>
            <StatusBadge {...getBadgeProps(draft)} />
            <TextButton
              label={isExpanded ? 'Close' : 'Edit'}
              accessibilityLabel={`${isExpanded ? 'Close' : 'Edit'} ${title}`}
              onPress={() => onExpand(isExpanded ? -1 : index)}
            />
          </View>
        </Card>
      )}
      {isOnly && draft.isDuplicate && (
        <Notice
          tone="warning"
          icon="content-copy"
          message="This ride is already in your list. Importing adds a second copy."
        />
      )}
      {(isOnly || isExpanded) && (
        <DraftEditor draft={draft} showsErrors={showsErrors} onChange={updateDraft} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  item: { gap: spacing.md },
  expandedItem: { marginBottom: spacing.xl },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
});

export default memo(DraftItem);
