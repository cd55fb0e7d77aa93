import { useState } from 'react';
import { useSelector } from 'react-redux';
import { Banner } from '../../ui/Banner.js';
import { ConfirmSheet } from '../../ui/ConfirmSheet.js';
import { formatCount } from '../../ui/formatUnits.js';
import { useRuntime } from '../../ui/runtimeContext.js';
import { useAction } from '../../ui/useAction.js';
import { selectUnreadableAreaIds } from '../offlineSlice.js';

export function UnreadableAreasBanner() {
  const { offlineAreas } = useRuntime();
  const areaIds = useSelector(selectUnreadableAreaIds);
  const [isConfirming, setIsConfirming] = useState(false);
  const [deleteAreas, isDeleting] = useAction(
    () => Promise.all(areaIds.map((areaId) => offlineAreas.deleteArea(areaId))),
    'The files could not be deleted.',
  );
  if (areaIds.length === 0) return null;
  return (
    <>
      <Banner
        title={`${formatCount(areaIds.length, 'area')} could not be read`}
        message="The files are still on this phone, but the map cannot use them."
        actionLabel="Delete"
        onAction={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={`Delete ${formatCount(areaIds.length, 'unreadable area')}?`}
          message="You can download the same places again afterwards."
          confirmLabel="Delete files"
          isLoading={isDeleting}
          onConfirm={deleteAreas}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
