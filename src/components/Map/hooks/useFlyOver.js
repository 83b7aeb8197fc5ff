import { clamp } from 'es-toolkit';
import { useEffect, useMemo, useState } from 'react';

import { computeFlyOverFrame, planFlyOver } from '../../../../core/map/flyOver.js';

// A stalled frame delays the flight instead of skipping a part of the route.
const MAX_FRAME_DURATION_MS = 250;

/** Plays a flight along `waypoints` while `isActive`. Returns null unless `isEnabled`. */
export function useFlyOver(waypoints, isEnabled, isActive) {
  const plan = useMemo(
    () => (isEnabled && waypoints.length > 0 ? planFlyOver(waypoints) : null),
    [isEnabled, waypoints]
  );
  const [progress, setProgress] = useState(0);
  const [isPaused, setIsPaused] = useState(false);
  if (!plan && (progress > 0 || isPaused)) {
    setProgress(0);
    setIsPaused(false);
  }
  const isPlaying = plan !== null && !isPaused && progress < 1;

  useEffect(() => {
    if (!isPlaying || !isActive) return undefined;
    let previousTime = null;
    let frameId = requestAnimationFrame(function advanceFrame(time) {
      const elapsedMs = Math.min(time - (previousTime ?? time), MAX_FRAME_DURATION_MS);
      previousTime = time;
      setProgress((current) => Math.min(1, current + elapsedMs / plan.durationMs));
      frameId = requestAnimationFrame(advanceFrame);
    });
    return () => cancelAnimationFrame(frameId);
  }, [isPlaying, isActive, plan]);

  if (!plan) return null;
  return {
    frame: computeFlyOverFrame(plan, progress),
    lengthM: plan.lengthM,
    progress,
    isPlaying,
    seekTo: (newProgress) => setProgress(clamp(newProgress, 0, 1)),
    togglePlayback() {
      if (progress === 1) setProgress(0);
      setIsPaused(isPlaying);
    },
  };
}
