import { StyleSheet, View } from 'react-native';
import { AppText } from '../../ui/AppText.js';
import { formatList } from '../../ui/formatList.js';
import { useRuntime } from '../../ui/runtimeContext.js';
import { colors, fonts, radii, shadows, spacing } from '../../ui/theme.js';
import { MemberAvatar } from '../components/MemberAvatar.js';
import { excludeCurrentUser } from '../memberGroups.js';

const LABEL_HEIGHT = 22;
const MAX_AVATAR_COUNT = 3;
const POINTER_SIZE = 7;
const POSITION_DOT_RADIUS = 10;

/**
 * Draws the avatars of `members` centred on the position of the first, with a label below. With
 * `pointerPosition`, the marker is above that position instead, and points at it.
 */
export function AvatarMarker({ members, nowMs, avatarSize = 38, pointerPosition, onPress }) {
  const { MapMarker } = useRuntime().platform;
  const otherNames = excludeCurrentUser(members).map(({ name }) => name);
  const names = otherNames.length > 0 ? otherNames : ['You'];
  const isRaised = Boolean(pointerPosition);
  const position = pointerPosition ?? members[0].position;
  const anchor = isRaised ? 'bottom' : 'center';
  return (
    <MapMarker key={anchor} position={position} anchor={anchor} onPress={onPress}>
      <View
        accessible
        role={onPress ? 'button' : 'img'}
        aria-label={`${formatList(names)} on the map`}
        style={[styles.marker, isRaised ? styles.raised : styles.centered]}
      >
        <View style={styles.avatars}>
          {members.slice(0, MAX_AVATAR_COUNT).map((member, index) => (
            <View key={member.userId} style={[styles.ring, index > 0 && styles.overlapping]}>
              <MemberAvatar member={member} nowMs={nowMs} size={avatarSize} />
            </View>
          ))}
        </View>
        <View style={styles.label}>
          <LabelText>{names[0]}</LabelText>
          {members.length > 1 && <LabelText style={styles.count}>+{members.length - 1}</LabelText>}
        </View>
        {isRaised && <View style={styles.pointer} />}
      </View>
    </MapMarker>
  );
}

function LabelText({ style, children }) {
  return (
    <AppText
      variant="caption"
      color={colors.text}
      numberOfLines={1}
      allowFontScaling={false}
      style={[styles.labelText, style]}
    >
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  marker: { alignItems: 'center' },
  // The top padding mirrors the label, which keeps the avatars at the centre.
  centered: { paddingTop: LABEL_HEIGHT + 2 },
  raised: { paddingBottom: POSITION_DOT_RADIUS },
  avatars: { flexDirection: 'row', marginBottom: 2 },
  ring: {
    padding: 3,
    borderRadius: radii.round,
    backgroundColor: colors.text,
    ...shadows.floating,
  },
  overlapping: { marginLeft: -spacing.md },
  label: {
    height: LABEL_HEIGHT,
    maxWidth: 112,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: spacing.sm,
    backgroundColor: colors.bar,
  },
  labelText: { flexShrink: 1, fontFamily: fonts.semiBold },
  count: { flexShrink: 0 },
  pointer: {
    borderTopWidth: POINTER_SIZE,
    borderLeftWidth: POINTER_SIZE,
    borderRightWidth: POINTER_SIZE,
    borderTopColor: colors.bar,
    borderLeftColor: 'transparent',
    borderRightColor: 'transparent',
  },
});
