import { useLayoutEffect, useRef, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';

import { anchorCamera, unprojectFromScreen, zoomCamera } from '../../../../core/map/camera.js';
import { findPressedMarker } from '../../../../core/map/markers.js';

const MAX_TAP_DISTANCE = 8;

/** Returns the grid's tap, pan and pinch `gesture`, and the `draggedMarker` at its current position. */
export function useGridGestures(viewProps) {
  const { camera, viewport, markers, isFlyingOver } = viewProps;
  const { onCameraChange, onPress, onDragMarker } = viewProps;
  const [draggedMarker, setDraggedMarker] = useState(null);
  // Several gesture events can arrive between two renders.
  const cameraRef = useRef(camera);
  const dragStartRef = useRef(null);
  useLayoutEffect(() => {
    cameraRef.current = camera;
  }, [camera]);

  const getOffset = (x, y) => ({ x: x - viewport.width / 2, y: y - viewport.height / 2 });
  const getPoint = ({ x, y }) => unprojectFromScreen(cameraRef.current, getOffset(x, y));

  function moveCamera(computeCamera) {
    cameraRef.current = computeCamera(cameraRef.current);
    onCameraChange(cameraRef.current);
  }

  function getDropPoint(event) {
    const { marker, x, y } = dragStartRef.current;
    const { zoom } = cameraRef.current;
    return unprojectFromScreen({ ...marker, zoom }, { x: event.x - x, y: event.y - y });
  }

  function handlePanBegin(event) {
    const draggableMarkers = markers.filter(({ isDraggable }) => isDraggable);
    const marker = findPressedMarker(draggableMarkers, getPoint(event), camera.zoom);
    dragStartRef.current = marker && { marker, x: event.x, y: event.y };
  }

  function handlePanChange(event) {
    const change = { x: event.changeX, y: event.changeY };
    if (dragStartRef.current) {
      setDraggedMarker({ ...dragStartRef.current.marker, ...getDropPoint(event) });
    } else moveCamera((current) => anchorCamera(current, current.zoom, change));
  }

  function handlePanEnd(event, isCompleted) {
    if (dragStartRef.current && isCompleted) onDragMarker(getDropPoint(event));
    setDraggedMarker(null);
  }

  const handlePinchChange = ({ scaleChange, focalX, focalY }) =>
    moveCamera((current) => zoomCamera(current, Math.log2(scaleChange), getOffset(focalX, focalY)));

  /* eslint-disable react-hooks/refs -- The builders store these callbacks without calling them. */
  const [tap, pan, pinch] = [
    Gesture.Tap()
      .maxDistance(MAX_TAP_DISTANCE)
      .onStart((event) => onPress(getPoint(event))),
    Gesture.Pan()
      .minDistance(MAX_TAP_DISTANCE)
      .averageTouches(true)
      .onBegin(handlePanBegin)
      .onChange(handlePanChange)
      .onEnd(handlePanEnd),
    Gesture.Pinch().onChange(handlePinchChange),
  ].map((gesture) => gesture.runOnJS(true).enabled(!isFlyingOver));
  /* eslint-enable react-hooks/refs */
  return { gesture: Gesture.Race(tap, Gesture.Simultaneous(pan, pinch)), draggedMarker };
}
