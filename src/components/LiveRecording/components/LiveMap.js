import { useAtomValue } from 'jotai';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';

import KnownLayers from './KnownLayers.js';
import LiveStatus from './LiveStatus.js';
import LiveTopBar from './LiveTopBar.js';
import { liveRecordingAtom } from '../../../state/recordingAtoms.js';
import { radii, sizes, spacing } from '../../../styles/theme.js';
import RouteMap from '../../Map/RouteMap.js';
import { useIsWideLayout } from '../../hooks/useIsWideLayout.js';
import { useLayoutSize } from '../../hooks/useLayoutSize.js';
import { useRouteColor } from '../../hooks/useRouteColor.js';

// The map continues under the rounded corners of the sheet.
const SHEET_OVERLAP = radii.lg;

const LiveMap = ({ route, onPressStop }) => {
  const liveRecording = useAtomValue(liveRecordingAtom);
  const color = useRouteColor(route);
  const isWideLayout = useIsWideLayout();
  const [overlayHeight, handleOverlayLayout] = useLayoutSize('height', 0);
  const [mapHeight, handleMapLayout] = useLayoutSize('height', Infinity);
  const topBarBottom = useSafeAreaInsets().top + spacing.sm + sizes.topBar;
  const bottom = isWideLayout ? 0 : SHEET_OVERLAP;
  const insets = useMemo(() => ({ top: overlayHeight, bottom }), [overlayHeight, bottom]);
  return (
    <View style={[styles.container, !isWideLayout && styles.underSheet]} onLayout={handleMapLayout}>
      {liveRecording && (
        <RouteMap
          color={color}
          waypoints={liveRecording.displayWaypoints}
          outages={liveRecording.outages}
          stops={route.stops}
          vehicle={liveRecording.lastFix}
          insets={insets}
          onPressStop={onPressStop}>
          <KnownLayers color={color} isFitted={liveRecording.displayWaypoints.length === 0} />
        </RouteMap>
      )}
      <SafeAreaView
        edges={['top', 'left', 'right']}
        onLayout={handleOverlayLayout}
        style={styles.overlay}>
        <LiveTopBar route={route} />
        <LiveStatus route={route} maxHeight={mapHeight - topBarBottom - bottom} />
      </SafeAreaView>
    </View>
  );
};

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  underSheet: { marginBottom: -SHEET_OVERLAP },
  overlay: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'box-none' },
});

export default LiveMap;
