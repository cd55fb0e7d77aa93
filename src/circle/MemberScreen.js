import { useState } from 'react';
import { useSelector } from 'react-redux';
import { LocationBanner } from '../map/location/LocationBanner.js';
import { Button } from '../ui/Button.js';
import { ConfirmSheet } from '../ui/ConfirmSheet.js';
import { EmptyState } from '../ui/EmptyState.js';
import { formatTimestamp } from '../ui/formatTime.js';
import { IconLabel } from '../ui/IconLabel.js';
import { useRuntime } from '../ui/runtimeContext.js';
import { Screen } from '../ui/Screen.js';
import { colors } from '../ui/theme.js';
import { useNow } from '../ui/useNow.js';
import { selectCircle, selectIsOwner, selectOtherMembers } from './circleSlice.js';
import { CircleOfflineLine } from './components/CircleOfflineLine.js';
import { MemberPosition } from './components/MemberPosition.js';
import { useCircleFunction } from './hooks/useCircleFunction.js';
import { AGE_REFRESH_INTERVAL_MS, selectIsCircleDisabled } from './members.js';

function RemoveMemberButton({ member }) {
  const { navigator } = useRuntime();
  const circle = useSelector(selectCircle);
  const [isConfirming, setIsConfirming] = useState(false);
  const [removeMember, isRemoving] = useCircleFunction('removeMember', () =>
    navigator.openScreen('Circle'),
  );
  return (
    <>
      <Button
        variant="danger"
        icon="account-remove-outline"
        label="Remove from circle"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={`Remove ${member.name}?`}
          message={`${member.name} and the other members will no longer see each other. The current invite code stops working.`}
          confirmLabel="Remove"
          isLoading={isRemoving}
          onConfirm={() => removeMember({ circleId: circle.id, memberId: member.userId })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

function MemberDetails({ member }) {
  const nowMs = useNow(AGE_REFRESH_INTERVAL_MS);
  if (useSelector(selectIsCircleDisabled)) return <LocationBanner purpose="to use your circle" />;
  if (member.position) return <MemberPosition member={member} nowMs={nowMs} />;
  return member.isPaused ? (
    <EmptyState
      icon="pause"
      iconColor={colors.warning}
      title="Paused"
      message={`There is no position to show. Sharing has been off since ${formatTimestamp(member.seenAtMs, nowMs)}.`}
    />
  ) : (
    <EmptyState
      icon="map-marker-question-outline"
      title="Not sharing yet"
      message={`${member.name} appears on the map when their phone sends a position.`}
    />
  );
}

export function MemberScreen({ route }) {
  const { navigator } = useRuntime();
  const member = useSelector(selectOtherMembers).find(
    ({ userId }) => userId === route.params.userId,
  );
  const canRemove = useSelector(selectIsOwner);
  if (!member) {
    return (
      <Screen title="Member">
        <EmptyState icon="account-off-outline" message="This person is no longer in your circle.">
          <Button label="Open Circle" onPress={() => navigator.openScreen('Circle')} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      title={member.name}
      headerAction={member.isOwner && <IconLabel icon="crown-outline" label="Owner" />}
    >
      <CircleOfflineLine />
      <MemberDetails member={member} />
      {canRemove && <RemoveMemberButton member={member} />}
    </Screen>
  );
}
