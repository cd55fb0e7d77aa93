import { useDispatch, useSelector } from 'react-redux';
import { selectIsOnline } from '../../core/deviceSlice.js';
import { selectPermission } from '../../map/location/locationSlice.js';
import { Banner } from '../../ui/Banner.js';
import { ListCard } from '../../ui/Card.js';
import { formatAge } from '../../ui/formatTime.js';
import { formatCount } from '../../ui/formatUnits.js';
import { ListRow } from '../../ui/ListRow.js';
import { useRuntime } from '../../ui/runtimeContext.js';
import { colors } from '../../ui/theme.js';
import { Toggle } from '../../ui/Toggle.js';
import { useNow } from '../../ui/useNow.js';
import {
  pauseSharing,
  selectHasSendFailure,
  selectIsSharing,
  selectLastSent,
  selectOwnShare,
  selectPendingPauseCircleId,
  startSharing,
} from '../circleSlice.js';
import { useSharingPermission } from '../hooks/useSharingPermission.js';

function describeSending(state, nowMs) {
  if (!selectIsOnline(state)) return 'Sends again when you are online';
  if (selectHasSendFailure(state)) return 'Could not send. Trying again soon';
  const lastSent = selectLastSent(state);
  if (!lastSent) return 'Finding your position…';
  const ageS = Math.floor((nowMs - lastSent.sentAtMs) / 1000);
  if (ageS < 5) return 'Sent just now';
  if (ageS < 60) return `Sent ${formatCount(ageS, 'second')} ago`;
  return `Sent ${formatAge(lastSent.sentAtMs, nowMs)}`;
}

function describePause(state) {
  if (!selectPendingPauseCircleId(state)) return 'This phone is not sending your position';
  return selectIsOnline(state)
    ? 'Telling your circle…'
    : 'Your circle sees your last position until you are online';
}

const selectIsSharedByOtherPhone = (state) =>
  !selectIsSharing(state) &&
  !selectPendingPauseCircleId(state) &&
  Boolean(selectOwnShare(state)?.position);

function SharingRow({ isSharing, onChange }) {
  const nowMs = useNow(5000);
  const subtitle = useSelector((state) =>
    isSharing ? describeSending(state, nowMs) : describePause(state),
  );
  return (
    <ListRow
      icon={isSharing ? 'access-point' : 'access-point-off'}
      iconColor={isSharing ? colors.success : colors.mutedText}
      title={isSharing ? 'Sharing my location' : 'Sharing is off'}
      subtitle={subtitle}
      trailing={<Toggle label="Share my location" value={isSharing} onChange={onChange} />}
    />
  );
}

function PermissionBanner({ onRequest }) {
  const { links } = useRuntime().platform;
  const { level } = useSelector(selectPermission);
  if (level === 'undetermined') {
    return (
      <Banner
        icon="map-marker-off-outline"
        message="Nothing is sent until you allow location again."
        actionLabel="Allow"
        onAction={onRequest}
      />
    );
  }
  if (level !== 'whileInUse') return null;
  return (
    <Banner
      tone="info"
      icon="information-outline"
      title="Sharing stops when the app is closed"
      message="Allow location all the time to keep sharing."
      actionLabel="Open settings"
      onAction={() => links.openSettings()}
    />
  );
}

/** The sharing switch, and whatever limits or contradicts it. */
export function SharingCard({ circleId }) {
  const dispatch = useDispatch();
  const isSharing = useSelector(selectIsSharing);
  const isSharedByOtherPhone = useSelector(selectIsSharedByOtherPhone);
  const { requestLocation, permissionSheet } = useSharingPermission();

  async function setIsSharing(shouldShare) {
    if (!shouldShare) dispatch(pauseSharing());
    else if (await requestLocation()) dispatch(startSharing(circleId));
  }

  return (
    <>
      <ListCard>
        <SharingRow isSharing={isSharing} onChange={setIsSharing} />
      </ListCard>
      {isSharing && <PermissionBanner onRequest={requestLocation} />}
      {isSharedByOtherPhone && (
        <Banner
          tone="info"
          icon="cellphone-marker"
          message="Your circle sees a position that you shared from another phone."
          actionLabel="Pause"
          onAction={() => setIsSharing(false)}
        />
      )}
      {permissionSheet}
    </>
  );
}
