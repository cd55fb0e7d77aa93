import { StyleSheet, View } from 'react-native';
import { AppText } from '../../ui/AppText.js';
import { formatAge } from '../../ui/formatTime.js';
import { layoutStyles } from '../../ui/Row.js';
import { useRuntime } from '../../ui/runtimeContext.js';
import { colors, spacing } from '../../ui/theme.js';
import { Touchable } from '../../ui/Touchable.js';
import { useNow } from '../../ui/useNow.js';
import { useDistanceText } from '../hooks/useDistanceText.js';
import { AGE_REFRESH_INTERVAL_MS, isMemberStale } from '../members.js';
import { BatteryLevel } from './BatteryLevel.js';
import { MemberAvatar } from './MemberAvatar.js';

function describeLastSeen(member, distanceText, nowMs) {
  if (member.seenAtMs === null) return 'Not sharing yet';
  const age = formatAge(member.seenAtMs, nowMs);
  if (member.isPaused) return age;
  if (isMemberStale(member, nowMs)) return `Last seen ${age.replace('Yesterday', 'yesterday')}`;
  return distanceText ? `${age} · ${distanceText} away` : age;
}

export function MemberRow({ member }) {
  const { navigator } = useRuntime();
  const nowMs = useNow(AGE_REFRESH_INTERVAL_MS);
  const lastSeenText = describeLastSeen(member, useDistanceText(member.position), nowMs);
  const { userId, name, isPaused, batteryPercent } = member;
  const labelParts = [
    name,
    isPaused && 'Paused',
    lastSeenText,
    batteryPercent !== null && `battery ${batteryPercent}%`,
  ];
  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      style={styles.row}
      onPress={() => navigator.openScreen('Member', { userId })}
    >
      <MemberAvatar member={member} nowMs={nowMs} />
      <View style={layoutStyles.fill}>
        <AppText
          variant="rowTitle"
          numberOfLines={1}
          color={isMemberStale(member, nowMs) ? colors.mutedText : colors.text}
        >
          {name}
        </AppText>
        <AppText variant="secondary">
          {isPaused && (
            <AppText variant="secondary" color={colors.warning}>
              Paused
            </AppText>
          )}
          {isPaused ? ` · ${lastSeenText}` : lastSeenText}
        </AppText>
      </View>
      <BatteryLevel percent={batteryPercent} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
