import { memo, useMemo } from 'react';
import { useSelector } from 'react-redux';
import { useRuntime } from '../../ui/runtimeContext.js';
import { LayerGroup } from '../layers/LayerGroup.js';
import { createSlopeGapGroup, createSlopeImageGroup } from './slopeGroups.js';
import { selectSlopeEntries } from './slopeSlice.js';

const SlopeImage = memo(function SlopeImage({ tile, path, opacity }) {
  const { files } = useRuntime().platform;
  const url = useMemo(() => files.getUri(path), [files, path]);
  const group = useMemo(() => createSlopeImageGroup({ tile, url, opacity }), [tile, url, opacity]);
  return <LayerGroup group={group} />;
});

/** Draws each computed tile as an image source; MapLibre Native has no tile callback. */
export function SlopeLayer({ opacity }) {
  const entries = useSelector(selectSlopeEntries);
  const gapGroup = useMemo(() => createSlopeGapGroup(entries), [entries]);
  return (
    <>
      <LayerGroup group={gapGroup} />
      {entries
        .filter(({ status }) => status === 'ready')
        // A stable order keeps React from moving, and so reloading, the native sources.
        .sort((a, b) => a.tile.y - b.tile.y || a.tile.x - b.tile.x)
        .map(({ key, tile, path }) => (
          <SlopeImage key={key} tile={tile} path={path} opacity={opacity} />
        ))}
    </>
  );
}
