import { useMemo } from 'react';
import { MapPreview } from '../../map/components/MapPreview.js';
import { AreaOutlines } from './AreaOutlines.js';

export function AreaPreview({ bbox, height }) {
  const target = useMemo(() => ({ bounds: bbox }), [bbox]);
  const bboxes = useMemo(() => [bbox], [bbox]);
  return (
    <MapPreview height={height} target={target}>
      <AreaOutlines bboxes={bboxes} />
    </MapPreview>
  );
}
