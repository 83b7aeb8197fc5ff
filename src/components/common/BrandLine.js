import { useTheme } from 'react-native-paper';
import Svg, { Circle, Path } from 'react-native-svg';

// The drawing is wider than any screen and is cropped equally on both sides.
const DRAWING_WIDTH = 3000;
const DRAWING_HEIGHT = 100;
const LINE_PATH = 'M-1500 40H-340l40 40H-84l60-60H54l40 40H290l20 20H1500';
const STOP_CENTERS = [
  [-410, 40],
  [-122, 80],
  [15, 20],
  [122, 60],
  [400, 80],
];

/** A decorative route line with stops, for the banner colour. */
const BrandLine = () => {
  const { colors } = useTheme();
  return (
    <Svg
      aria-hidden
      width="100%"
      height={DRAWING_HEIGHT}
      viewBox={`${-DRAWING_WIDTH / 2} 0 ${DRAWING_WIDTH} ${DRAWING_HEIGHT}`}
      preserveAspectRatio="xMidYMid slice">
      <Path
        d={LINE_PATH}
        fill="none"
        stroke={colors.accent}
        strokeWidth={9}
        strokeLinejoin="round"
      />
      {STOP_CENTERS.map(([x, y]) => (
        <Circle
          key={x}
          cx={x}
          cy={y}
          r={13}
          fill={colors.banner}
          stroke={colors.onBanner}
          strokeWidth={6}
        />
      ))}
    </Svg>
  );
};

export default BrandLine;
