import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { range, sortBy, windowed } from 'es-toolkit';
import Constants from 'expo-constants';
import { createStore, Provider as StoreProvider } from 'jotai';
import { Platform, StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ThemeProvider } from 'react-native-paper';
import { getAnimatedStyle } from 'react-native-reanimated';

import { createMapsAdapter } from './createMapsAdapter.js';
import { convertFromLatLng, convertToLatLng } from './nativeGeometry.js';
import { computeDistanceM, translatePoint } from '../../../core/geo/sphere.js';
import { MAX_DOT_COUNT } from '../../../core/map/dots.js';
import { nameStops } from '../../../core/route/stopNames.js';
import { createFinishedRoute } from '../../../dev/testing/createFinishedRoute.js';
import RouteMap from '../../components/Map/RouteMap.js';
import Dots from '../../components/Map/layers/Dots.js';
import Paths from '../../components/Map/layers/Paths.js';
import { ServicesContext } from '../../components/hooks/useServices.js';
import { isForegroundAtom, settingsAtom } from '../../state/atoms.js';
import { lightTheme } from '../../styles/theme.js';

const mockCommands = { setCamera: jest.fn(), animateCamera: jest.fn(), redraw: jest.fn() };

jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));
jest.mock('expo-font', () => ({ isLoaded: () => true }));
jest.mock('@react-navigation/native', () => ({ useIsFocused: () => true }));
jest.mock('react-native-maps', () => {
  const { useId, useImperativeHandle } = require('react');
  const { View } = require('react-native');
  const createNativeView = (testID) =>
    function NativeView({ ref, ...props }) {
      useImperativeHandle(ref, () => mockCommands);
      return <View {...props} testID={testID} instanceId={useId()} />;
    };
  return {
    __esModule: true,
    default: createNativeView('native-map'),
    Marker: createNativeView('native-marker'),
    Polyline: createNativeView('native-line'),
  };
});

const { route, tracksById } = createFinishedRoute({ stopCount: 4 });
const { waypoints } = tracksById[route.rawTrackId];
const stops = nameStops(route.stops);
const isAndroid = Platform.OS === 'android';

function renderMap(initialProps, maps = createMapsAdapter()) {
  const store = createStore();
  store.set(settingsAtom, { units: 'KM' });
  const services = { maps, device: {} };
  const createTree = (props) => (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <GestureHandlerRootView>
          <ThemeProvider theme={lightTheme}>
            <RouteMap color="red" waypoints={waypoints} stops={stops} {...props} />
          </ThemeProvider>
        </GestureHandlerRootView>
      </StoreProvider>
    </ServicesContext>
  );
  render(createTree(initialProps));
  const layout = { width: 360, height: 600 };
  fireEvent(screen.getByTestId('route-map'), 'layout', { nativeEvent: { layout } });
  return { store, setProps: (props) => screen.rerender(createTree(props)) };
}

const getMapProps = () => screen.getByTestId('native-map').props;
const emitMapEvent = (...parameters) => fireEvent(screen.getByTestId('native-map'), ...parameters);
const getLastCamera = (command) => mockCommands[command].mock.lastCall[0];
const measureDistanceM = ({ center }, point) => computeDistanceM(convertFromLatLng(center), point);
const getVisibleMarkers = () =>
  screen.getAllByTestId('native-marker').filter(({ props }) => props.opacity === 1);

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  Constants.expoConfig.extra.hasAndroidMapKey = true;
});

test('without a map key, Android draws the grid and never mounts the native map', () => {
  Constants.expoConfig.extra.hasAndroidMapKey = false;
  renderMap();
  expect(screen.queryAllByTestId('native-map')).toHaveLength(isAndroid ? 0 : 1);
  expect(screen.queryAllByTestId('grid-map')).toHaveLength(isAndroid ? 1 : 0);
  expect(screen.getAllByTestId('map-stop')).toHaveLength(4);
});

test('camera commands wait for the map, and carry both zoom and altitude', () => {
  renderMap();
  const { initialCamera } = getMapProps();
  fireEvent.press(screen.getByLabelText('Zoom in'));
  expect(mockCommands.animateCamera).not.toHaveBeenCalled();
  emitMapEvent('mapReady');
  expect(getLastCamera('animateCamera')).toMatchObject({
    zoom: initialCamera.zoom + 1,
    altitude: expect.closeTo(initialCamera.altitude / 2),
  });
});

test('children are only appended and keep their zIndex, whatever happens to stops and lines', () => {
  // React Native sorts siblings by zIndex unless they are static. Only Android needs the order kept.
  const getMountOrder = ({ props }) =>
    isAndroid && StyleSheet.flatten(props.style)?.position !== 'static' ? (props.zIndex ?? 0) : 0;
  const listChildIds = () =>
    sortBy(screen.getAllByTestId(/native-(marker|line)/), [getMountOrder]).map(
      ({ props }) => `${props.instanceId} ${props.zIndex}`
    );
  const { setProps } = renderMap({ stops: stops.slice(2) });
  const outages = [{ startTime: waypoints[40].recordedAt, endTime: waypoints[70].recordedAt }];
  for (const props of [{ outages }, { selectedStopId: stops[1].id }, { stops: [stops[3]] }]) {
    const previousIds = listChildIds();
    setProps(props);
    expect(listChildIds().slice(0, previousIds.length)).toEqual(previousIds);
  }
  expect(new Set(getVisibleMarkers().map(({ props }) => props.coordinate))).toEqual(
    new Set([waypoints[0], stops[3], waypoints.at(-1)].map(convertToLatLng))
  );
});

test('a new fix redraws no marker but the vehicle', () => {
  const { setProps } = renderMap({ vehicle: waypoints[60] });
  mockCommands.redraw.mockClear();
  setProps({ vehicle: { ...waypoints[60], headingDeg: 90 } });
  expect(mockCommands.redraw).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
});

test('Android unmounts the map in the background, and returns to the bus', () => {
  const { store, setProps } = renderMap({ vehicle: waypoints[0] });
  act(() => store.set(isForegroundAtom, false));
  expect(screen.queryAllByTestId('native-map')).toHaveLength(isAndroid ? 0 : 1);
  setProps({ vehicle: waypoints[90] });
  act(() => store.set(isForegroundAtom, true));
  emitMapEvent('mapReady');
  expect(measureDistanceM(getLastCamera('setCamera'), waypoints[90])).toBeLessThan(0.1);
});

test('a pan stops following the bus until Recentre, which keeps the zoom', () => {
  const { setProps } = renderMap({ vehicle: waypoints[0] });
  emitMapEvent('mapReady');
  const region = { latitude: 52.31, longitude: -1.5, longitudeDelta: (360 * 360) / 256 / 2 ** 17 };
  emitMapEvent('regionChangeComplete', region, { isGesture: false });
  expect(screen.queryByLabelText('Recentre')).toBeNull();

  emitMapEvent('panDrag');
  emitMapEvent('regionChangeComplete', region, { isGesture: isAndroid });
  mockCommands.setCamera.mockClear();
  setProps({ vehicle: waypoints[5] });
  expect(mockCommands.setCamera).not.toHaveBeenCalled();

  fireEvent.press(screen.getByLabelText('Recentre'));
  expect(measureDistanceM(getLastCamera('setCamera'), waypoints[5])).toBeLessThan(0.1);
  expect(getLastCamera('setCamera').zoom).toBeCloseTo(17);
});

test('the native view ends above the sheet, with the focus at its centre', () => {
  renderMap({ focusPoint: stops[2], insets: { bottom: 300 } });
  expect(screen.getByTestId('native-map')).toHaveStyle({ top: 0, bottom: 300 });
  expect(measureDistanceM(getMapProps().initialCamera, stops[2])).toBeLessThan(0.1);
});

test('presses and drags reach the screen once each', () => {
  const handlers = { onPressStop: jest.fn(), onPressMap: jest.fn(), onDragStop: jest.fn() };
  renderMap({ ...handlers, selectedStopId: stops[1].id });
  const [marker, ...otherMarkers] = getVisibleMarkers().filter(({ props }) => props.draggable);
  const nativeEvent = { coordinate: { latitude: 52.4, longitude: -1.6 } };
  fireEvent.press(marker);
  emitMapEvent('press', { nativeEvent: { ...nativeEvent, action: 'marker-press' } });
  emitMapEvent('press', { nativeEvent });
  fireEvent(marker, 'dragEnd', { nativeEvent });

  const point = { lat: 52.4, lon: -1.6 };
  expect(otherMarkers).toHaveLength(0);
  expect(handlers.onPressStop.mock.calls).toEqual([[stops[1].id]]);
  expect(handlers.onPressMap.mock.calls).toEqual([[point, { metersPerPoint: expect.any(Number) }]]);
  expect(handlers.onDragStop.mock.calls).toEqual([[point]]);
});

test('the status bar is light only over satellite imagery', () => {
  const { setProps } = renderMap({ isSatellite: true });
  expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe('light-content');
  setProps({});
  expect(screen.UNSAFE_queryByType(StatusBar)).toBeNull();
});

test('the fly-over sets a pitched camera on each frame, on a map type that can be pitched', () => {
  const { setProps } = renderMap({ isSatellite: true });
  emitMapEvent('mapReady');
  expect(getMapProps().mapType).toBe('hybrid');

  setProps({ isSatellite: true, isFlyingOver: true });
  expect(getMapProps().mapType).toBe(isAndroid ? 'hybrid' : 'hybridFlyover');
  for (let elapsedS = 0; elapsedS < 40; elapsedS++) act(() => jest.advanceTimersByTime(1000));
  const cameras = mockCommands.setCamera.mock.calls.map(([camera]) => camera);
  expect(cameras.length).toBeGreaterThan(30);
  expect(measureDistanceM(cameras[0], waypoints[0])).toBeLessThan(0.1);
  expect(measureDistanceM(cameras.at(-1), waypoints.at(-1))).toBeLessThan(0.1);
  expect(new Set(cameras.map(({ pitch }) => pitch))).toEqual(new Set([55]));
  expect(screen.getByLabelText('Replay fly-over')).toBeTruthy();

  setProps({});
  expect(getLastCamera('animateCamera')).toEqual(getMapProps().initialCamera);
});

test('the fly-over renders the map a few times a second, not on each frame', () => {
  renderMap({ isFlyingOver: true });
  emitMapEvent('mapReady');
  const renderedProps = range(120).map(() => {
    act(() => jest.advanceTimersByTime(16));
    return getMapProps();
  });
  expect(mockCommands.setCamera.mock.calls.length).toBeGreaterThanOrEqual(120);
  expect(new Set(renderedProps).size).toBeLessThan(12);
});

test('the fly-over renders the grid a few times a second, not on each frame', () => {
  renderMap({ isFlyingOver: true }, { MapView: null });
  const renderedPaths = range(120).map(() => {
    act(() => jest.advanceTimersByTime(16));
    return screen.getByTestId('grid-path', { includeHiddenElements: true }).props.d;
  });
  expect(new Set(renderedPaths).size).toBeLessThan(12);
});

test('the grid moves smoothly during a fly-over, also across its renders', () => {
  renderMap({ isFlyingOver: true }, { MapView: null });
  const startPoints = range(60).map(() => {
    act(() => jest.advanceTimersByTime(16));
    const scene = screen.getByTestId('grid-scene');
    const { left, top, transform } = getAnimatedStyle(scene);
    const { d } = screen.getByTestId('grid-path', { includeHiddenElements: true }).props;
    const [x, y] = d.match(/[-\d.]+/g).map(Number);
    return { x: left + transform[0].translateX + x, y: top + transform[1].translateY + y };
  });
  const stepLengths = windowed(startPoints.slice(2), 2).map(([first, second]) =>
    Math.hypot(second.x - first.x, second.y - first.y)
  );
  expect(Math.min(...stepLengths)).toBeGreaterThan(0.5);
  expect(Math.max(...stepLengths)).toBeLessThan(1.5);
});

test('further layers add their own colours, and thousands of stops add a bounded number of views', () => {
  const points = range(5000).map((id) => ({
    ...translatePoint(waypoints[0], (id % 70) * 45, Math.floor(id / 70) * 45),
    id,
  }));
  const onPress = jest.fn();
  renderMap({
    children: (
      <>
        <Paths isFaint paths={[{ id: 'known', color: '#1F62C4', waypoints }]} />
        <Dots points={points} color="#1F62C4" onPress={onPress} />
      </>
    ),
  });
  const lineColors = screen.getAllByTestId('native-line').map(({ props }) => props.strokeColor);
  expect(lineColors).toEqual(['#1F62C466', 'red']);
  const dots = screen.getAllByTestId('map-stop-dot', { includeHiddenElements: true });
  expect(dots.length).toBeGreaterThan(50);
  expect(dots.length).toBeLessThanOrEqual(MAX_DOT_COUNT);

  emitMapEvent('press', { nativeEvent: { coordinate: convertToLatLng(points[0]) } });
  expect(onPress.mock.calls).toEqual([[points[0]]]);
});
