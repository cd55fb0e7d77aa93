import { useMemo } from 'react';
import { LayerGroup } from '../../map/layers/LayerGroup.js';
import { useVisibleRoads } from '../hooks/useVisibleRoads.js';
import { createRoadGroups, createRoadSource } from './roadGroups.js';

export function SpeedLimitLayer({ opacity }) {
  const { roads } = useVisibleRoads();
  const source = useMemo(() => createRoadSource(roads), [roads]);
  const { shapes, labels } = useMemo(() => createRoadGroups(source, opacity), [source, opacity]);
  return (
    <>
      <LayerGroup group={shapes} />
      <LayerGroup group={labels} />
    </>
  );
}
