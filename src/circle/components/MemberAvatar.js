import { Avatar } from '../../ui/Avatar.js';
import { colors } from '../../ui/theme.js';
import { isMemberStale } from '../members.js';

/** Colours follow the joining order, so that the members of a small circle never share one. */
export function MemberAvatar({ member, nowMs, size }) {
  const color = isMemberStale(member, nowMs)
    ? colors.inactive
    : colors.avatars[member.colorIndex % colors.avatars.length];
  return <Avatar name={member.name} color={color} size={size} />;
}
