import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { LayerGroup } from '../../map/layers/LayerGroup.js';
import { useRadar } from '../hooks/useRadar.js';
import { selectHasOpenedRadarHistory } from '../radarSlice.js';
import { createRadarGroup } from './radarGroup.js';

function RadarFrame({ frame, opacity, isLive }) {
  const group = useMemo(
    () => createRadarGroup(frame, { opacity, isLive }),
    [frame, opacity, isLive],
  );
  return <LayerGroup group={group} />;
}

/** During playback the other frames stay on the map, transparent, so that their tiles are loaded. */
export function RadarLayer({ opacity }) {
  const { frames, frameIndex, isLive } = useRadar();
  const hasOpenedHistory = useSelector(selectHasOpenedRadarHistory);
  return (hasOpenedHistory ? frames : frames.slice(-1)).map((frame) => (
    <RadarFrame
      key={frame.timeMs}
      frame={frame}
      opacity={frame === frames[frameIndex] ? opacity : 0}
      isLive={isLive}
    />
  ));
}
