import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { getSunTimes } from '../../geo/sunTimes.js';
import { LocationBanner } from '../../map/location/LocationBanner.js';
import { selectCanUseBackground, selectLocationProblem } from '../../map/location/locationSlice.js';
import { useGpsQuality } from '../../recording/hooks/useGpsQuality.js';
import { selectRecordingStatus } from '../../recording/recordingSlice.js';
import { AppText } from '../../ui/AppText.js';
import { formatClockTime } from '../../ui/formatTime.js';
import { IconLabel } from '../../ui/IconLabel.js';
import { layoutStyles } from '../../ui/Row.js';
import { useRuntime } from '../../ui/runtimeContext.js';
import { colors, sizes, spacing } from '../../ui/theme.js';
import { Touchable } from '../../ui/Touchable.js';
import { selectCanNotify } from '../followSlice.js';

const SIGNAL_TEXTS = {
  waiting: 'Waiting for GPS — warnings are paused',
  weak: 'Weak GPS signal — warnings are paused',
};

export function SunsetNote({ nowMs, arrivalMs }) {
  const { follow } = useRuntime();
  const sunsetMs = getSunTimes(nowMs, follow.getPoints().at(-1))?.sunsetMs;
  if (!(arrivalMs > sunsetMs)) return null;
  return (
    <IconLabel
      icon="weather-sunset-down"
      color={colors.warning}
      label={`Arrival is after sunset (${formatClockTime(sunsetMs)})`}
    />
  );
}

/** The Recording panel reports a location problem and, unless paused, the signal. */
export function SignalNote() {
  const recordingStatus = useSelector(selectRecordingStatus);
  const hasLocationProblem = useSelector(selectLocationProblem) !== null;
  const label = SIGNAL_TEXTS[useGpsQuality()];
  if (hasLocationProblem) {
    return recordingStatus === 'none' && <LocationBanner purpose="to follow this route" />;
  }
  if (!label || recordingStatus === 'recording') return null;
  return <IconLabel icon="satellite-variant" color={colors.warning} label={label} />;
}

export function ScreenOnNote() {
  const { links } = useRuntime().platform;
  const canNotify = useSelector(selectCanNotify);
  const canUseBackground = useSelector(selectCanUseBackground);
  if (canNotify && canUseBackground) return null;
  const remedy = canUseBackground ? 'Allow notifications' : 'Allow location all the time';
  return (
    <Touchable style={styles.note} onPress={() => links.openSettings()}>
      <IconLabel
        icon="bell-off-outline"
        iconColor={colors.warning}
        label={`Warnings work only with the screen on. ${remedy}.`}
        style={layoutStyles.fill}
      />
      <AppText variant="label" color={colors.primaryText}>
        Settings
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  note: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginVertical: -spacing.xs,
  },
});
