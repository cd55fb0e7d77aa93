import { useMemo } from 'react';
import { reduceLine } from '../../geo/line.js';
import { LayerGroup } from './LayerGroup.js';
import { createLineGroup } from './lineGroup.js';

const MAX_DRAWN_POINT_COUNT = 5000;

export function LineLayer({ id, points, color, level }) {
  const group = useMemo(
    () => createLineGroup({ id, points: reduceLine(points, MAX_DRAWN_POINT_COUNT), color, level }),
    [id, points, color, level],
  );
  return <LayerGroup group={group} />;
}
