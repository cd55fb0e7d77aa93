import { useSelector } from 'react-redux';
import { useRuntime } from '../../ui/runtimeContext.js';
import { useNow } from '../../ui/useNow.js';
import { selectOtherMembers } from '../circleSlice.js';
import { MemberAvatar } from '../components/MemberAvatar.js';
import { AGE_REFRESH_INTERVAL_MS } from '../members.js';
import { AvatarMarker } from './AvatarMarker.js';

/** The avatars of the other members who have a position. Each opens its member. */
export function MemberMarkers() {
  const { navigator } = useRuntime();
  const nowMs = useNow(AGE_REFRESH_INTERVAL_MS);
  return useSelector(selectOtherMembers)
    .filter(({ position }) => position)
    .map((member) => (
      <AvatarMarker
        key={member.userId}
        position={member.position}
        label={member.name}
        onPress={() => navigator.openScreen('Member', { userId: member.userId })}
      >
        <MemberAvatar member={member} nowMs={nowMs} size={38} />
      </AvatarMarker>
    ));
}
