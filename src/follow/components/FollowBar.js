import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { showOnMap } from '../../map/showOnMap.js';
import { AppText } from '../../ui/AppText.js';
import { formatDistance } from '../../ui/formatUnits.js';
import { Icon } from '../../ui/Icon.js';
import { layoutStyles } from '../../ui/Row.js';
import { useRuntime } from '../../ui/runtimeContext.js';
import { colors, sizes, spacing } from '../../ui/theme.js';
import { Touchable } from '../../ui/Touchable.js';
import { useUnits } from '../../ui/useUnits.js';
import { describeRouteDirection } from '../describeRouteDirection.js';
import { selectFollowStatus, selectSession } from '../followSlice.js';

function describeStatus(status, name, units) {
  if (status.hasArrived) return `Arrived · ${name}`;
  if (status.isOffRoute && status.position) return describeRouteDirection(status, units);
  return `${formatDistance(status.remainingDistanceM, units)} to go · ${name}`;
}

/** The slim bar that other tabs show during Follow. It also carries the off-route warning. */
export function FollowBar() {
  const runtime = useRuntime();
  const units = useUnits();
  const session = useSelector(selectSession);
  const status = useSelector(selectFollowStatus);
  if (!status) return null;
  const { isOffRoute } = status;
  const color = isOffRoute ? colors.darkText : colors.text;
  return (
    <Touchable
      style={[styles.bar, isOffRoute && styles.warning]}
      onPress={() => showOnMap(runtime)}
    >
      <Icon
        name={isOffRoute ? 'alert' : 'navigation'}
        size={16}
        color={isOffRoute ? color : colors.primaryText}
      />
      <AppText variant="label" color={color} numberOfLines={1} style={layoutStyles.fill}>
        {describeStatus(status, session.name, units)}
      </AppText>
      <Icon name="chevron-right" size={20} color={isOffRoute ? color : colors.mutedText} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    backgroundColor: colors.card,
  },
  warning: { backgroundColor: colors.warning },
});
