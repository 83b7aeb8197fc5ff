import { FlatList, StyleSheet, View } from 'react-native';

import ColumnHeading from './ColumnHeading.js';
import { spacing } from '../../../styles/theme.js';
import { createStylesHook } from '../../hooks/createStylesHook.js';

/** Names the chart's runs where the table's headings are not beside it. */
const ChartLegend = ({ runs, highlight }) => {
  const styles = useStyles();
  return (
    <View style={styles.legend}>
      <FlatList
        horizontal
        showsHorizontalScrollIndicator={false}
        data={runs}
        keyExtractor={({ route }) => route.id}
        renderItem={({ item: run }) => (
          <View style={[styles.entry, run === highlight.run && styles.highlighted]}>
            <ColumnHeading run={run} highlight={highlight} />
          </View>
        )}
      />
    </View>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  legend: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.outlineVariant },
  entry: { paddingLeft: spacing.sm },
  highlighted: { backgroundColor: colors.surfaceVariant },
}));

export default ChartLegend;
