import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { padBounds } from '../../geo/bounds.js';
import { getLayer } from '../../map/catalog/layerCatalog.js';
import { selectBaseMapId } from '../../map/catalog/layersSlice.js';
import { ListRow } from '../../ui/ListRow.js';
import { useRuntime } from '../../ui/runtimeContext.js';
import { colors } from '../../ui/theme.js';
import { formatProgress } from '../formatArea.js';
import { getCoveredFraction, sampleLine } from '../lineCoverage.js';
import { selectAreas } from '../offlineSlice.js';

const LINE_PADDING_M = 1000;

function describeUnfinishedArea(area) {
  if (area.state === 'failed') {
    return { icon: 'alert-circle', iconColor: colors.dangerText, subtitle: 'The download failed' };
  }
  const subtitle = area.state === 'queued' ? 'Queued' : `Downloading · ${formatProgress(area)}`;
  return { icon: 'progress-download', iconColor: colors.primaryText, subtitle };
}

function describeCoverage(fraction, baseMapTitle) {
  if (fraction === 1) {
    const subtitle = `Covered · ${baseMapTitle} works offline`;
    return { icon: 'check-circle', iconColor: colors.success, subtitle };
  }
  const subtitle =
    fraction === 0
      ? `Not covered by an offline ${baseMapTitle} map`
      : `Partly covered · ${Math.floor(fraction * 100)}% works offline`;
  return { icon: 'download', subtitle };
}

/** Says whether the current base map is stored along a track or route, and opens the form. */
export function LineDownloadRow({ record, points }) {
  const { navigator } = useRuntime();
  const baseMap = getLayer(useSelector(selectBaseMapId));
  const allAreas = useSelector(selectAreas);
  const positions = useMemo(() => sampleLine(points), [points]);

  const areas = allAreas.filter(({ maxZoomBySource }) => baseMap.sourceIds[0] in maxZoomBySource);
  const fraction = getCoveredFraction(
    positions,
    areas.filter(({ state }) => state === 'ready'),
  );
  const unfinishedArea =
    fraction < 1 && areas.findLast((area) => getCoveredFraction(positions, [area]) === 1);

  function openDownload() {
    if (unfinishedArea) {
      navigator.openScreen('OfflineArea', { areaId: unfinishedArea.id });
    } else {
      const bbox = padBounds(record.bounds, LINE_PADDING_M);
      navigator.openScreen('NewOfflineArea', { bbox, name: record.name });
    }
  }

  return (
    <ListRow
      title="Download for offline"
      {...(unfinishedArea
        ? describeUnfinishedArea(unfinishedArea)
        : describeCoverage(fraction, baseMap.title))}
      onPress={openDownload}
    />
  );
}
