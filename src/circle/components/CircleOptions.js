import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { callFunction } from '../../core/firebase.js';
import { ListCard } from '../../ui/Card.js';
import { ConfirmSheet } from '../../ui/ConfirmSheet.js';
import { ListRow } from '../../ui/ListRow.js';
import { useRuntime } from '../../ui/runtimeContext.js';
import { colors } from '../../ui/theme.js';
import { Toggle } from '../../ui/Toggle.js';
import {
  selectIsOwner,
  selectOtherMembers,
  selectShowsAvatars,
  setShowsAvatars,
} from '../circleSlice.js';
import { useCircleFunction } from '../hooks/useCircleFunction.js';
import { selectIsCircleDisabled } from '../members.js';
import { CircleNameSheet } from './CircleNameSheet.js';

function RenameSheet({ circle, onClose }) {
  const { firebase } = useRuntime();

  async function renameCircle({ name }) {
    await callFunction(firebase, 'renameCircle', { circleId: circle.id, name });
    onClose();
  }

  return (
    <CircleNameSheet
      title="Rename circle"
      initialName={circle.name}
      submitLabel="Save"
      onSubmit={renameCircle}
      onClose={onClose}
    />
  );
}

function describeLeaving(state) {
  const [nextOwner] = selectOtherMembers(state);
  if (!nextOwner) return 'You are the only member, so the circle will be deleted.';
  const handover = selectIsOwner(state) ? ` ${nextOwner.name} becomes the owner.` : '';
  return `You and the other members will no longer see each other.${handover}`;
}

function LeaveSheet({ circle, onClose }) {
  const [leaveCircle, isLeaving] = useCircleFunction('leaveCircle', onClose);
  return (
    <ConfirmSheet
      title={`Leave ${circle.name}?`}
      message={useSelector(describeLeaving)}
      confirmLabel="Leave"
      isLoading={isLeaving}
      onConfirm={() => leaveCircle({ circleId: circle.id })}
      onClose={onClose}
    />
  );
}

export function CircleOptions({ circle }) {
  const dispatch = useDispatch();
  const isOwner = useSelector(selectIsOwner);
  const isDisabled = useSelector(selectIsCircleDisabled);
  const showsAvatars = useSelector(selectShowsAvatars);
  const [sheetName, setSheetName] = useState(null);
  const closeSheet = () => setSheetName(null);
  return (
    <>
      <ListCard>
        {!isDisabled && (
          <ListRow
            icon="map-marker-account-outline"
            title="Members on the main map"
            trailing={
              <Toggle
                label="Members on the main map"
                value={showsAvatars}
                onChange={(value) => dispatch(setShowsAvatars(value))}
              />
            }
          />
        )}
        {isOwner && (
          <ListRow
            icon="pencil-outline"
            title="Rename circle"
            onPress={() => setSheetName('rename')}
          />
        )}
        <ListRow
          icon="exit-to-app"
          iconColor={colors.dangerText}
          title="Leave circle"
          titleColor={colors.dangerText}
          trailing={null}
          onPress={() => setSheetName('leave')}
        />
      </ListCard>
      {sheetName === 'rename' && <RenameSheet circle={circle} onClose={closeSheet} />}
      {sheetName === 'leave' && <LeaveSheet circle={circle} onClose={closeSheet} />}
    </>
  );
}
