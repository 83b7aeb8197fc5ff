import { clamp } from 'es-toolkit';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';

import { computeFlyOverFrame, planFlyOver } from '../../../../core/map/flyOver.js';

// A stalled frame delays the flight instead of skipping a part of the route.
const MAX_FRAME_DURATION_MS = 250;
const RENDER_INTERVAL_MS = 250;

/**
 * Plays a flight along `waypoints` while `isActive`; returns null without any. Each frame goes to
 * `onFrame`, and the caller renders only once per RENDER_INTERVAL_MS.
 */
export function useFlyOver(waypoints, isActive, onFrame) {
  const plan = useMemo(() => (waypoints?.length > 0 ? planFlyOver(waypoints) : null), [waypoints]);
  const frameProgressRef = useRef(0);
  const [progress, setProgress] = useState(0);
  const [isPaused, setIsPaused] = useState(false);
  if (!plan && (progress > 0 || isPaused)) {
    setProgress(0);
    setIsPaused(false);
  }
  const isPlaying = plan !== null && !isPaused && progress < 1;

  const getProgress = useEffectEvent(() => progress);
  const showFrame = useEffectEvent(onFrame);
  useEffect(() => {
    if (!isPlaying || !isActive) return undefined;
    frameProgressRef.current = getProgress();
    let previousTime = null;
    let renderTime = -Infinity;
    let frameId = requestAnimationFrame(function advanceFrame(time) {
      const elapsedMs = Math.min(time - (previousTime ?? time), MAX_FRAME_DURATION_MS);
      const frameProgress = Math.min(1, frameProgressRef.current + elapsedMs / plan.durationMs);
      previousTime = time;
      frameProgressRef.current = frameProgress;
      showFrame(computeFlyOverFrame(plan, frameProgress));
      if (frameProgress === 1 || time - renderTime >= RENDER_INTERVAL_MS) {
        renderTime = time;
        setProgress(frameProgress);
      }
      frameId = requestAnimationFrame(advanceFrame);
    });
    return () => cancelAnimationFrame(frameId);
  }, [isPlaying, isActive, plan]);

  function seekTo(newProgress) {
    frameProgressRef.current = clamp(newProgress, 0, 1);
    setProgress(frameProgressRef.current);
  }

  if (!plan) return null;
  return {
    frame: computeFlyOverFrame(plan, progress),
    lengthM: plan.lengthM,
    progress,
    isPlaying,
    seekTo,
    togglePlayback() {
      if (progress === 1) seekTo(0);
      else if (isPlaying) seekTo(frameProgressRef.current);
      setIsPaused(isPlaying);
    },
  };
}
