import { memo, useState } from 'react';
import { View } from 'react-native';
import { Text } from 'react-native-paper';

import CheckboxMark from './CheckboxMark.js';
import RideDialog from './RideDialog.js';
import { DIRECTION_LABELS, SESSION_LABELS } from '../../../../core/text/routeLabels.js';
import { joinLabels } from '../../../../core/text/typography.js';
import { sizes, spacing } from '../../../styles/theme.js';
import IconAction from '../../common/IconAction.js';
import SecondaryText from '../../common/SecondaryText.js';
import StatusBadge from '../../common/StatusBadge.js';
import Touchable from '../../common/Touchable.js';
import { createStylesHook } from '../../hooks/createStylesHook.js';
import { useRideSummary } from '../useRideSummary.js';

const DUPLICATE_LABELS = { STORED: 'Already in your list', BATCH: 'Found twice' };

const RideRow = ({ draft, labels, isIndented, showsFileNames, onChange }) => {
  const styles = useStyles();
  const [isEditing, setIsEditing] = useState(false);
  const { startText, totalsText } = useRideSummary(draft, labels);
  const { fields, isSelected, duplicateOf } = draft;
  const title = joinLabels(
    DIRECTION_LABELS[fields.direction] ?? SESSION_LABELS[fields.session],
    startText
  );
  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        onPress={() => onChange([{ ...draft, isSelected: !isSelected }])}
        style={styles.fill}>
        <View style={styles.content}>
          <View style={isIndented && styles.mark}>
            <CheckboxMark checked={isSelected} />
          </View>
          <View style={styles.fill}>
            <Text variant="titleSmall">{title}</Text>
            <SecondaryText>{totalsText}</SecondaryText>
            {showsFileNames && (
              <SecondaryText variant="bodySmall" numberOfLines={1}>
                {draft.fileName}
              </SecondaryText>
            )}
            {duplicateOf && (
              <View style={styles.badge}>
                <StatusBadge icon="content-copy" label={DUPLICATE_LABELS[duplicateOf]} />
              </View>
            )}
          </View>
        </View>
      </Touchable>
      <IconAction
        icon="chevron-right"
        label={`Edit ride ${title}`}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <RideDialog
          draft={draft}
          labels={labels}
          onChange={onChange}
          onClose={() => setIsEditing(false)}
        />
      )}
    </View>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    borderTopWidth: 1,
    borderColor: colors.background,
  },
  fill: { flex: 1 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.sm,
  },
  mark: { width: sizes.routeDisc, alignItems: 'center' },
  badge: { flexDirection: 'row', marginTop: spacing.xs },
}));

export default memo(RideRow);
