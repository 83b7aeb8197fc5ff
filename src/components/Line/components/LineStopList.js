import { useEffect, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import LineStopRow from './LineStopRow.js';
import RemovedStops from './RemovedStops.js';
import { spacing } from '../../../styles/theme.js';
import Notice from '../../common/Notice.js';
import SecondaryText from '../../common/SecondaryText.js';
import VirtualList from '../../common/VirtualList.js';
import { usePanelWidth } from '../../hooks/usePanelWidth.js';
import { useRouteColor } from '../../hooks/useRouteColor.js';

const ELAPSED_COLUMN_WIDTH = 68;
const MIN_WIDTH_FOR_COLUMNS = 300;

/** A pattern's `stops`. `stopTimes` parallel `timedStops`, which lag behind `stops` after an edit. */
const LineStopList = ({
  line,
  pattern,
  stops,
  timedStops,
  stopTimes,
  isRemoving,
  selection,
  onSelect,
  header,
}) => {
  const listRef = useRef(null);
  const color = useRouteColor(line);
  const { fontScale } = useWindowDimensions();
  const isStacked = usePanelWidth() / fontScale < MIN_WIDTH_FOR_COLUMNS;
  const elapsedWidth = isStacked ? null : ELAPSED_COLUMN_WIDTH * fontScale;
  useEffect(() => {
    if (!selection?.shouldScroll) return;
    listRef.current.scrollToIndex({ index: selection.key - 1, viewPosition: 0.5 });
  }, [selection]);

  const headings = isRemoving ? (
    <SecondaryText variant="bodySmall" style={styles.headings}>
      Remove a false stop. The runs keep what they recorded.
    </SecondaryText>
  ) : (
    !isStacked && (
      <View aria-hidden style={styles.headings}>
        <SecondaryText variant="bodySmall" style={styles.stopHeading}>
          Stop
        </SecondaryText>
        <SecondaryText variant="bodySmall">From previous</SecondaryText>
        <SecondaryText variant="bodySmall" style={[styles.figureHeading, { width: elapsedWidth }]}>
          From start
        </SecondaryText>
      </View>
    )
  );
  const timesKey =
    stops.length > 1 ? (
      <SecondaryText variant="bodySmall" style={styles.headings}>
        A line is timed from leaving its first stop to reaching its last. Under Routes, a run shows
        the whole time that was recorded.
      </SecondaryText>
    ) : null;
  return (
    <VirtualList
      ref={listRef}
      testID="line-stops"
      data={stops}
      renderItem={({ item: stop, index }) => (
        <LineStopRow
          stop={stop}
          pattern={pattern}
          times={timedStops?.[index]?.id === stop.id ? stopTimes[index] : null}
          elapsedWidth={elapsedWidth}
          isRemoving={isRemoving}
          color={color}
          isFirst={index === 0}
          isLast={index === stops.length - 1}
          isSelected={stop.seq === selection?.key}
          onSelect={onSelect}
        />
      )}
      ListHeaderComponent={
        <View>
          {header}
          {stops.length > 0 && headings}
        </View>
      }
      ListEmptyComponent={
        <Notice
          tone="info"
          icon="bus-stop"
          message="No stops yet. Open a run and add its stops."
          style={styles.notice}
        />
      }
      ListFooterComponent={isRemoving ? <RemovedStops pattern={pattern} /> : timesKey}
      contentContainerStyle={styles.content}
    />
  );
};

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.sm },
  headings: { flexDirection: 'row', paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  stopHeading: { flex: 1 },
  figureHeading: { textAlign: 'right' },
  notice: { marginHorizontal: spacing.lg },
});

export default LineStopList;
