import { useSelector } from 'react-redux';
import { selectIsOnline } from '../../core/deviceSlice.js';
import { selectPendingRecords } from '../../tracks/librarySlice.js';
import { IconButton } from '../../ui/IconButton.js';
import { ListRow } from '../../ui/ListRow.js';
import { useRuntime } from '../../ui/runtimeContext.js';
import { colors, toneColors } from '../../ui/theme.js';
import { useNow } from '../../ui/useNow.js';
import { describeSyncStatus } from '../describeSyncStatus.js';
import { selectIsSyncing, selectSyncedAtMs, selectSyncResult } from '../syncSlice.js';

export function SyncStatusRow() {
  const { sync } = useRuntime();
  const isOnline = useSelector(selectIsOnline);
  const isSyncing = useSelector(selectIsSyncing);
  const { tone, icon, title, detail } = describeSyncStatus({
    isOnline,
    isSyncing,
    result: useSelector(selectSyncResult),
    pendingRecords: useSelector(selectPendingRecords),
    syncedAtMs: useSelector(selectSyncedAtMs),
    nowMs: useNow(60_000),
  });
  const syncButton = isOnline && (
    <IconButton
      icon="refresh"
      label="Sync now"
      color={colors.primaryText}
      isLoading={isSyncing}
      onPress={() => sync.requestSync()}
    />
  );
  return (
    <ListRow
      icon={icon}
      iconColor={toneColors[tone]}
      title={title}
      subtitle={detail}
      trailing={syncButton}
    />
  );
}
