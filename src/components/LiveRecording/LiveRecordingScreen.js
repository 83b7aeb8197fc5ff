import { useAtomValue } from 'jotai';
import { useCallback, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import ControlSheet from './components/ControlSheet.js';
import FinishDialog from './components/FinishDialog.js';
import LiveMap from './components/LiveMap.js';
import { unfinishedRouteAtom } from '../../state/selectors.js';
import { useIsWideLayout } from '../hooks/useIsWideLayout.js';
import { useServices } from '../hooks/useServices.js';

const LiveRecordingScreen = ({ navigation }) => {
  const { keepAwake } = useServices();
  const isWideLayout = useIsWideLayout();
  const route = useAtomValue(unfinishedRouteAtom);
  const [isFinishing, setIsFinishing] = useState(false);
  const openFinishDialog = useCallback(() => setIsFinishing(true), []);
  const isRecording = route?.state === 'RECORDING';

  useEffect(() => (isRecording ? keepAwake.acquireLock() : undefined), [isRecording, keepAwake]);

  // The route is finished or discarded just before this screen closes.
  if (!route) return null;
  const openStop = (stopId) => navigation.navigate('StopEditor', { routeId: route.id, stopId });
  return (
    <View style={[styles.screen, isWideLayout && styles.wideScreen]}>
      <LiveMap route={route} onPressStop={openStop} />
      <ControlSheet route={route} onPressStop={openStop} onFinish={openFinishDialog} />
      {isFinishing && <FinishDialog route={route} onClose={() => setIsFinishing(false)} />}
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1 },
  wideScreen: { flexDirection: 'row' },
});

export default LiveRecordingScreen;
