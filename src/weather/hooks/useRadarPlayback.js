import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { useIsScreenVisible } from '../../ui/useIsScreenVisible.js';
import { resetRadarFrame, showRadarFrame } from '../radarSlice.js';

const FRAME_DURATION_MS = 600;
const LAST_FRAME_DURATION_MS = 1500;

/** Loops over `frames`. On unmount the map returns to the newest frame, as no time is shown then. */
export function useRadarPlayback(frames, frameIndex) {
  const dispatch = useDispatch();
  const [isPlaying, setIsPlaying] = useState(false);
  const isRunning = useIsScreenVisible() && isPlaying;

  // The newest frame is selected as null, so that it keeps following refreshes.
  const getSelection = (index) => (index === frames.length - 1 ? null : frames[index].timeMs);
  const nextSelection = getSelection((frameIndex + 1) % frames.length);
  const durationMs = frameIndex === frames.length - 1 ? LAST_FRAME_DURATION_MS : FRAME_DURATION_MS;

  useEffect(() => {
    if (!isRunning) return undefined;
    const timer = setTimeout(() => dispatch(showRadarFrame(nextSelection)), durationMs);
    return () => clearTimeout(timer);
  }, [isRunning, nextSelection, durationMs, dispatch]);

  useEffect(() => () => void dispatch(resetRadarFrame()), [dispatch]);

  return {
    isPlaying,
    togglePlayback() {
      if (!isPlaying) dispatch(showRadarFrame(nextSelection));
      setIsPlaying(!isPlaying);
    },
    seekFrame(index) {
      if (index === frameIndex) return;
      setIsPlaying(false);
      dispatch(showRadarFrame(getSelection(index)));
    },
  };
}
