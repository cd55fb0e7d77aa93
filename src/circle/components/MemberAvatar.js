import { Avatar } from '../../ui/Avatar.js';
import { colors } from '../../ui/theme.js';
import { isMemberStale } from '../members.js';

/** Colours follow the joining order, so that the members of a small circle never share one. */
function getMemberColor(member, nowMs) {
  if (member.isCurrentUser) return colors.primary;
  return isMemberStale(member, nowMs)
    ? colors.inactive
    : colors.avatars[member.colorIndex % colors.avatars.length];
}

export function MemberAvatar({ member, nowMs, size }) {
  return <Avatar name={member.name} color={getMemberColor(member, nowMs)} size={size} />;
}
