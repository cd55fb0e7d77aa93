import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectLiveBearing } from '../../map/mapSlice.js';
import { AppText } from '../../ui/AppText.js';
import { Icon } from '../../ui/Icon.js';
import { layoutStyles, Row } from '../../ui/Row.js';
import { colors, fonts, radii, shadows, spacing } from '../../ui/theme.js';
import { useUnits } from '../../ui/useUnits.js';
import { describeRouteDirection } from '../describeRouteDirection.js';
import { selectFollowStatus } from '../followSlice.js';

function DirectionArrow({ bearingDegrees }) {
  const mapBearing = useSelector(selectLiveBearing);
  return (
    <View style={{ transform: [{ rotate: `${Math.round(bearingDegrees) - mapBearing}deg` }] }}>
      <Icon name="arrow-up-bold" size={32} color={colors.darkText} />
    </View>
  );
}

export function OffRouteBanner() {
  const units = useUnits();
  const status = useSelector((state) => {
    const followStatus = selectFollowStatus(state);
    // After a restart there is no direction until the first fix.
    return followStatus?.isOffRoute && followStatus.position ? followStatus : null;
  });
  if (!status) return null;
  return (
    <Row gap={spacing.md} style={styles.banner}>
      <DirectionArrow bearingDegrees={status.bearingToRouteDegrees} />
      <View style={layoutStyles.fill}>
        <AppText role="alert" variant="sheetTitle" color={colors.darkText}>
          Off route
        </AppText>
        <AppText color={colors.darkText} style={styles.message}>
          {describeRouteDirection(status, units)}
        </AppText>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.warning,
    ...shadows.floating,
  },
  message: { fontFamily: fonts.medium },
});
