import { sortBy } from 'es-toolkit';
import { View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Svg, { G, Path } from 'react-native-svg';

import { formatCount } from '../../../../core/text/formatQuantity.js';
import { sizes } from '../../../styles/theme.js';

const TRACE_WIDTH = 2;
const DIMMED_OPACITY = 0.2;

/** The part of the time–distance chart beside `rowIndexes`. A phone draws an Svg as one bitmap. */
const ChartPlot = ({ chart, runs, rowHeight, rowIndexes, highlight }) => {
  const { colors } = useTheme();
  const { traces, ticksMinutes, width, getX } = chart;
  const [firstIndex = 0] = rowIndexes;
  const height = rowIndexes.length * rowHeight;
  const isNearView = ({ stopIndex }) =>
    stopIndex >= firstIndex - 1 && stopIndex <= firstIndex + rowIndexes.length;
  const formatPoint = ({ timeS, stopIndex }, index) =>
    `${index === 0 ? 'M' : 'L'}${getX(timeS).toFixed(1)} ${(stopIndex - firstIndex + 0.5) * rowHeight}`;
  const formatTrace = (polylines) =>
    polylines.flatMap((points) => points.filter(isNearView).map(formatPoint)).join('');

  return (
    <View
      accessible
      role="img"
      aria-label={`Time–distance chart of ${formatCount(runs.length, 'run')}`}
      style={{ marginTop: firstIndex * rowHeight }}>
      <Svg width={width} height={height}>
        <Path
          d={ticksMinutes
            .map((minutes) => `M${Math.round(getX(60 * minutes)) + 0.5} 0V${height}`)
            .join('')}
          stroke={colors.surfaceVariant}
        />
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          {sortBy([...runs.entries()], [([, run]) => run === highlight.run]).map(([index, run]) => (
            <Path
              key={run.route.id}
              testID="chart-trace"
              d={formatTrace(traces[index])}
              stroke={highlight.getColor(run)}
              strokeWidth={run === highlight.run ? sizes.thinLine : TRACE_WIDTH}
              strokeOpacity={highlight.run && run !== highlight.run ? DIMMED_OPACITY : 1}
            />
          ))}
        </G>
      </Svg>
    </View>
  );
};

export default ChartPlot;
