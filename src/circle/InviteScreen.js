import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { MAX_MEMBER_COUNT } from '../../functions/circle/circleSchemas.js';
import { callFunction } from '../core/firebase.js';
import { LocationBanner } from '../map/location/LocationBanner.js';
import { EmptyState, ErrorState } from '../ui/EmptyState.js';
import { useRuntime } from '../ui/runtimeContext.js';
import { Screen } from '../ui/Screen.js';
import { SectionHeader } from '../ui/SectionHeader.js';
import { Skeleton } from '../ui/Skeleton.js';
import { useAsyncValue } from '../ui/useAsyncValue.js';
import { useNow } from '../ui/useNow.js';
import { describeCircleError } from './circleMessages.js';
import { selectCircle } from './circleSlice.js';
import { CircleEntryButton } from './components/CircleEntryButton.js';
import { CircleOfflineLine } from './components/CircleOfflineLine.js';
import { InviteCode } from './components/InviteCode.js';
import { JoinCircleSheet } from './components/JoinCircleSheet.js';

/** Requests a code once; the circle's next snapshot replaces this component with the code. */
function InviteRequest({ circleId }) {
  const { firebase } = useRuntime();
  const loadInvite = useCallback(
    () => callFunction(firebase, 'createInvite', { circleId }),
    [firebase, circleId],
  );
  const { error, retryLoad } = useAsyncValue(loadInvite);
  if (error) {
    return (
      <ErrorState title="No code yet" message={describeCircleError(error)} onRetry={retryLoad} />
    );
  }
  return (
    <>
      <Skeleton height={186} />
      <Skeleton height={52} />
      <Skeleton height={52} />
    </>
  );
}

function InviteContent({ circle }) {
  const isFocused = useIsFocused();
  const nowMs = useNow(60_000);
  if (circle.memberIds.length >= MAX_MEMBER_COUNT) {
    return (
      <EmptyState
        icon="account-group"
        title="This circle is full"
        message={`A circle has at most ${MAX_MEMBER_COUNT} members. Someone has to leave before another person can join.`}
      />
    );
  }
  if (circle.inviteCode && circle.inviteExpiresAtMs > nowMs) {
    return <InviteCode circle={circle} nowMs={nowMs} />;
  }
  // A screen left open on another tab must not replace a cancelled or expired code.
  return isFocused && <InviteRequest circleId={circle.id} />;
}

export function InviteScreen({ navigation }) {
  const circle = useSelector(selectCircle);
  const [initialCircleId] = useState(circle?.id);
  const isSameCircle = circle !== null && circle.id === initialCircleId;

  useEffect(() => {
    if (!isSameCircle) navigation.popTo('Circle');
  }, [isSameCircle, navigation]);

  return (
    <Screen title="Invite">
      <CircleOfflineLine />
      {isSameCircle && <InviteContent circle={circle} />}
      <SectionHeader title="Invited to another circle?" />
      <LocationBanner purpose="to join a circle" />
      <CircleEntryButton
        Sheet={JoinCircleSheet}
        variant="secondary"
        icon="key-outline"
        label="Join with a code"
      />
    </Screen>
  );
}
