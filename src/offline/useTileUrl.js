import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { useRuntime } from '../ui/runtimeContext.js';
import { selectAreaInUse, selectUsesStoredGlyphs } from './areaSelectors.js';
import { getSourceDirectory, GLYPHS_DIRECTORY } from './offlinePaths.js';

function selectStoredDirectory(state, sourceId, camera) {
  if (sourceId === 'glyphs') return selectUsesStoredGlyphs(state, camera) ? GLYPHS_DIRECTORY : null;
  const area = selectAreaInUse(state, sourceId, camera);
  return area && getSourceDirectory(area.id, sourceId);
}

/** Returns the URL template of a tile source for a map at `camera`: stored files, or its server. */
export function useTileUrl(sourceId, camera) {
  const { platform, tileSources } = useRuntime();
  const directory = useSelector((state) => selectStoredDirectory(state, sourceId, camera));
  return useMemo(() => {
    if (!directory) return tileSources[sourceId].url;
    // The placeholders are appended afterwards, because getUri percent-encodes braces.
    const template = sourceId === 'glyphs' ? '{fontstack}/{range}.pbf' : '{z}/{x}/{y}';
    return `${platform.files.getUri(directory)}/${template}`;
  }, [directory, platform, sourceId, tileSources]);
}
