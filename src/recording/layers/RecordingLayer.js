import { memo, useState } from 'react';
import { useSelector } from 'react-redux';
import { createGeoJsonSource, createLineFeatures, createPointFeature } from '../../geo/geoJson.js';
import { LayerGroup } from '../../map/layers/LayerGroup.js';
import { createLineLayers, DOT_LAYER } from '../../map/layers/lineGroup.js';
import { useRuntime } from '../../ui/runtimeContext.js';
import { colors } from '../../ui/theme.js';
import { selectHasRecording, selectPointCount } from '../recordingSlice.js';
import { createLineSplitter } from './liveLine.js';

// Both casings are drawn one level lower, so that no seam shows where the prefix meets the tail.
const LAYERS = [
  ...createLineLayers({ color: colors.recording, level: 'track', casingLevel: 'route' }),
  DOT_LAYER,
];

function createRecordingGroup(id, points, startPoint) {
  const dots = startPoint ? [createPointFeature(startPoint, { color: colors.success })] : [];
  return {
    id,
    source: createGeoJsonSource([...createLineFeatures(points), ...dots]),
    layers: LAYERS,
  };
}

const Prefix = memo(function Prefix({ points }) {
  return <LayerGroup group={createRecordingGroup('recording-prefix', points)} />;
});

function LiveLine() {
  const { recorder } = useRuntime();
  const [splitLine] = useState(createLineSplitter);
  // The recorder extends its array in place; the count triggers the render.
  useSelector(selectPointCount);
  const points = recorder.getPoints();
  const { prefix, tail } = splitLine(points);
  return (
    <>
      <Prefix points={prefix} />
      <LayerGroup group={createRecordingGroup('recording-tail', tail, points[0])} />
    </>
  );
}

export function RecordingLayer() {
  return useSelector(selectHasRecording) ? <LiveLine /> : null;
}
