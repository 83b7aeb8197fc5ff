import { uniq } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import LineTags from './LineTags.js';
import { hasStopConflict } from '../../../core/network/openConflicts.js';
import { listStopPatterns } from '../../../core/network/queries.js';
import { formatHeading } from '../../../core/text/formatHeading.js';
import { joinLabels } from '../../../core/text/typography.js';
import { spacing } from '../../styles/theme.js';
import DetailLine from '../common/DetailLine.js';

/** A shared stop's name, lines and heading, which tells it from the stop across the road. */
const StopSummary = ({ network, stop, detail, relation }) => (
  <View style={styles.summary}>
    <Text variant="bodyLarge">{stop.name}</Text>
    <LineTags
      lines={uniq(listStopPatterns(network, stop).map(({ line }) => line))}
      text={joinLabels(
        stop.isTerminus ? 'Terminus' : stop.headingDeg !== null && formatHeading(stop.headingDeg),
        stop.code && `Code ${stop.code}`,
        detail
      )}
    />
    {relation && <DetailLine icon="transit-connection-variant" text={relation} />}
    {stop.notes ? (
      <DetailLine icon="note-text-outline" text={stop.notes} numberOfLines={1} />
    ) : null}
    {hasStopConflict(stop) && (
      <DetailLine isWarning icon="call-split" text="Changed on two devices" />
    )}
  </View>
);

const styles = StyleSheet.create({ summary: { flex: 1, gap: spacing.xxs } });

export default StopSummary;
