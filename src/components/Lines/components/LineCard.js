import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import PatternRow from './PatternRow.js';
import { hasServiceConflict } from '../../../../core/network/openConflicts.js';
import { listFlaggedRuns } from '../../../../core/network/search.js';
import { formatRouteTitle } from '../../../../core/text/routeLabels.js';
import { sizes, spacing } from '../../../styles/theme.js';
import Card from '../../common/Card.js';
import DetailLine from '../../common/DetailLine.js';
import RouteDisc from '../../common/RouteDisc.js';
import Touchable from '../../common/Touchable.js';
import FlaggedRunNotice from '../../network/FlaggedRunNotice.js';
import { formatPatternTitle } from '../../network/patternLabels.js';
import { useIsEditable } from '../../network/useIsEditable.js';

/** A line, its patterns and its first flagged run. `stopName` is the stop that a search matched. */
const LineCard = ({ network, line, stopName }) => {
  const navigation = useNavigation();
  const isEditable = useIsEditable(network, line);
  const [flaggedRun, ...otherFlaggedRuns] = listFlaggedRuns(line);
  const openLine = (params) => navigation.navigate('Line', { lineId: line.id, ...params });
  return (
    <Card testID="line-card" style={styles.card}>
      <Touchable role="button" onPress={openLine}>
        <View style={styles.heading}>
          <RouteDisc name={line.name} serviceType={line.serviceType} />
          <View style={styles.text}>
            <Text variant="titleMedium">{formatRouteTitle(line.name)}</Text>
            {stopName && <DetailLine icon="bus-stop" text={`Calls at ${stopName}`} />}
            {line.patterns.length === 0 && (
              <DetailLine icon="eye-off-outline" text="Every run is left out" />
            )}
          </View>
        </View>
      </Touchable>
      <View style={styles.patterns}>
        {line.patterns.map((pattern, index) => (
          <PatternRow
            key={index}
            pattern={pattern}
            hasConflict={hasServiceConflict(network, pattern)}
            title={formatPatternTitle(network, line, pattern)}
            onPress={() => openLine({ patternId: pattern.id })}
          />
        ))}
      </View>
      {flaggedRun && (
        <FlaggedRunNotice
          run={flaggedRun}
          detail={otherFlaggedRuns.length > 0 && `${otherFlaggedRuns.length} more to check`}
          isEditable={isEditable}
          onPress={() => openLine({ routeId: flaggedRun.route.id })}
          style={styles.notice}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { marginBottom: spacing.sm },
  heading: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm + spacing.xxs,
  },
  text: { flex: 1, paddingVertical: spacing.xs },
  patterns: { paddingBottom: spacing.sm },
  notice: { borderRadius: 0 },
});

export default memo(LineCard);
