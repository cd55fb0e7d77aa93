import { useDispatch } from 'react-redux';
import { ModalSheet } from '../../ui/Sheet.js';
import { startSharing } from '../circleSlice.js';
import { useCircleFunction } from '../hooks/useCircleFunction.js';
import { CircleNameForm } from './CircleNameForm.js';
import { SharingDisclosure } from './SharingDisclosure.js';

export function CreateCircleSheet({ onClose }) {
  const dispatch = useDispatch();
  const [createCircle] = useCircleFunction('createCircle', ({ circleId }) => {
    dispatch(startSharing(circleId));
    onClose();
  });
  return (
    <ModalSheet title="Create a circle" onClose={onClose}>
      <CircleNameForm
        initialName="Family"
        submitLabel="Create and start sharing"
        onSubmit={createCircle}
      >
        <SharingDisclosure audience="Everyone who joins with an invite code" />
      </CircleNameForm>
    </ModalSheet>
  );
}
