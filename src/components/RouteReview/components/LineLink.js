import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';

import { listSourceRecords } from '../../../../core/network/queries.js';
import { networkAtom } from '../../../state/networkAtoms.js';
import { radii, sizes, spacing } from '../../../styles/theme.js';
import Touchable from '../../common/Touchable.js';
import { useCanEdit } from '../../hooks/useCanEdit.js';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout.js';
import FlaggedRunNotice from '../../network/FlaggedRunNotice.js';

/** Leads from a run to its line, once that has another run. A flagged run offers its remedies. */
const LineLink = ({ route }) => {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const canEdit = useCanEdit();
  const isNarrow = useIsNarrowLayout();
  const network = useAtomValue(networkAtom);
  const run = network?.runsByRouteId.get(route.id);
  const line = network?.linesById.get(run?.lineId);
  if (!line || line.runs.length === 1) return null;

  const openLine = () => navigation.navigate('Line', { lineId: line.id, routeId: route.id });
  if (run.status === 'FLAGGED') {
    const isEditable = listSourceRecords(network, line).every(canEdit);
    return (
      <FlaggedRunNotice
        run={run}
        isEditable={isEditable}
        onPress={openLine}
        style={styles.notice}
      />
    );
  }
  const label = isNarrow ? 'Line' : `Line · ${line.runs.length} runs`;
  return (
    <Touchable borderless role="button" onPress={openLine} style={styles.link}>
      <View style={styles.row}>
        <Text variant="titleSmall" style={[styles.text, { color: colors.primary }]}>
          {run.status === 'EXCLUDED' ? 'Left out of its line' : label}
        </Text>
        <Icon source="chevron-right" size={sizes.icon} color={colors.primary} />
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  notice: { width: '100%', marginTop: spacing.xs },
  // The touch target extends beyond the row of badges that holds it.
  link: {
    maxWidth: '100%',
    marginLeft: 'auto',
    marginVertical: -spacing.sm,
    borderRadius: radii.xl,
  },
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
  },
  text: { flexShrink: 1 },
});

export default LineLink;
