import { useCallback, useMemo } from 'react';
import { useSelector } from 'react-redux';
import { selectIsOnline } from '../../core/deviceSlice.js';
import { callFunction } from '../../core/firebase.js';
import { PublishedLineActions } from '../../follow/components/PublishedLineActions.js';
import { getBounds } from '../../geo/bounds.js';
import { showOnMap } from '../../map/showOnMap.js';
import { LineDetailView } from '../../tracks/components/LineDetailView.js';
import { Button } from '../../ui/Button.js';
import { EmptyState, ErrorState } from '../../ui/EmptyState.js';
import { IconLabel } from '../../ui/IconLabel.js';
import { useRuntime } from '../../ui/runtimeContext.js';
import { Screen } from '../../ui/Screen.js';
import { Skeleton } from '../../ui/Skeleton.js';
import { useAsyncValue } from '../../ui/useAsyncValue.js';

function SharedLine({ share, navigation }) {
  const { name, kind, activity, points } = share;
  const line = useMemo(() => ({ ...share, bounds: getBounds(share.points) }), [share]);
  const openSavedRoute = (recordId) => navigation.replace('TrackDetail', { recordId });

  const subtitle = <IconLabel icon="link-variant" label={`A ${kind} shared with you`} />;
  return (
    <LineDetailView line={line} points={points} subtitle={subtitle}>
      <PublishedLineActions line={{ name, activity, points }} onSaved={openSavedRoute} />
    </LineDetailView>
  );
}

function UnresolvedLink({ isLoading, error, retryLoad }) {
  const runtime = useRuntime();
  const isOnline = useSelector(selectIsOnline);
  if (isLoading) {
    return (
      <>
        <Skeleton height={280} />
        <Skeleton height={28} width="60%" />
        <Skeleton height={52} />
        <Skeleton height={96} />
      </>
    );
  }
  if (error) {
    return (
      <ErrorState
        title={isOnline ? 'This link could not be opened' : 'You’re offline'}
        message="Check your connection, then try again."
        onRetry={retryLoad}
      />
    );
  }
  return (
    <EmptyState
      icon="link-variant-off"
      title="This link no longer works"
      message="The owner stopped sharing it or deleted it, or the link is incomplete. Ask for a new link."
    >
      <Button icon="map-outline" label="Open the map" onPress={() => showOnMap(runtime)} />
    </EmptyState>
  );
}

function ResolvedLink({ shareId, navigation }) {
  const { firebase } = useRuntime();
  const loadShare = useCallback(
    () => callFunction(firebase, 'getShare', { shareId }),
    [firebase, shareId],
  );
  const { value: share, ...loadState } = useAsyncValue(loadShare);
  if (share) return <SharedLine share={share} navigation={navigation} />;
  return (
    <Screen title="Shared link">
      <UnresolvedLink {...loadState} />
    </Screen>
  );
}

export function SharedLineScreen({ route, navigation }) {
  const { firebase } = useRuntime();
  if (firebase) return <ResolvedLink shareId={route.params.shareId} navigation={navigation} />;
  return (
    <Screen title="Shared link">
      <EmptyState
        icon="link-variant-off"
        message="Links aren’t available in this version of Headland."
      />
    </Screen>
  );
}
