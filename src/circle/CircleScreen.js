import { useSelector } from 'react-redux';
import { selectUser } from '../account/accountSlice.js';
import { GuestState } from '../account/components/GuestState.js';
import { LocationBanner } from '../map/location/LocationBanner.js';
import { Button } from '../ui/Button.js';
import { EmptyState, ErrorState } from '../ui/EmptyState.js';
import { useRuntime } from '../ui/runtimeContext.js';
import { Screen } from '../ui/Screen.js';
import { Skeleton } from '../ui/Skeleton.js';
import { selectCircle, selectCircleUpdatedAtMs } from './circleSlice.js';
import { CircleOfflineLine, selectIsCircleOffline } from './components/CircleOfflineLine.js';
import { CircleOptions } from './components/CircleOptions.js';
import { CircleOverview } from './components/CircleOverview.js';
import { NoCircleState } from './components/NoCircleState.js';
import { selectIsCircleDisabled } from './members.js';

function LoadingState() {
  const { circleObserver } = useRuntime();
  if (useSelector(selectIsCircleOffline)) {
    return (
      <ErrorState
        title="Your circle could not be loaded"
        message="Check your connection. It loads by itself when you are back online."
        onRetry={circleObserver.retryConnection}
      />
    );
  }
  return (
    <>
      <Skeleton height={220} />
      <Skeleton height={62} />
      <Skeleton height={196} />
    </>
  );
}

function CircleContent({ circle, isDisabled }) {
  const user = useSelector(selectUser);
  const hasLoaded = useSelector((state) => selectCircleUpdatedAtMs(state) !== null);
  if (!user) {
    return (
      <GuestState
        icon="account-group"
        title="See where everyone is"
        message="Sign in to share your location with family and friends, and to see theirs."
      />
    );
  }
  if (!hasLoaded) return <LoadingState />;
  return (
    <>
      <CircleOfflineLine />
      <LocationBanner purpose="to use your circle" />
      {!circle && <NoCircleState />}
      {circle && !isDisabled && <CircleOverview circle={circle} />}
      {circle && isDisabled && (
        <EmptyState
          icon="map-marker-off-outline"
          title="Your circle needs location"
          message="Sharing is paused, and the members are hidden until you allow it."
        />
      )}
      {circle && <CircleOptions circle={circle} />}
    </>
  );
}

export function CircleScreen() {
  const { navigator } = useRuntime();
  const circle = useSelector(selectCircle);
  const isDisabled = useSelector(selectIsCircleDisabled);
  const inviteButton = circle && !isDisabled && (
    <Button
      isCompact
      icon="account-plus-outline"
      label="Invite"
      onPress={() => navigator.openScreen('Invite')}
    />
  );
  return (
    <Screen title={circle?.name ?? 'Circle'} isTabRoot headerAction={inviteButton}>
      <CircleContent circle={circle} isDisabled={isDisabled} />
    </Screen>
  );
}
