import { useSelector } from 'react-redux';
import { ListCard } from '../../ui/Card.js';
import { formatCount } from '../../ui/formatUnits.js';
import { ListRow } from '../../ui/ListRow.js';
import { useRuntime } from '../../ui/runtimeContext.js';
import { SectionHeader } from '../../ui/SectionHeader.js';
import { formatAreaTotals, formatProgress } from '../formatArea.js';
import { selectAreas } from '../offlineSlice.js';

function selectSummary(state) {
  const areas = selectAreas(state);
  const activeArea = areas.find((area) => area.state === 'downloading');
  const failedCount = areas.filter((area) => area.state === 'failed').length;
  if (activeArea) return `Downloading · ${formatProgress(activeArea)}`;
  if (failedCount > 0) return `${formatCount(failedCount, 'download')} failed`;
  return areas.length > 0 ? formatAreaTotals(areas) : 'Download maps to use with no signal';
}

export function OfflineSettingsSection() {
  const { navigator } = useRuntime();
  const summary = useSelector(selectSummary);
  return (
    <>
      <SectionHeader title="Maps" />
      <ListCard>
        <ListRow
          icon="download"
          title="Offline areas"
          subtitle={summary}
          onPress={() => navigator.openScreen('OfflineAreas')}
        />
      </ListCard>
    </>
  );
}
