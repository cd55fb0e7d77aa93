import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { AppText } from '../../ui/AppText.js';
import { formatDistance, formatElevation, formatSpeed } from '../../ui/formatUnits.js';
import { layoutStyles, Row } from '../../ui/Row.js';
import { Slot } from '../../ui/Slot.js';
import { Stat, StatRow } from '../../ui/Stat.js';
import { colors, spacing } from '../../ui/theme.js';
import { useUnits } from '../../ui/useUnits.js';
import { useGpsQuality } from '../hooks/useGpsQuality.js';
import { selectRecording } from '../recordingSlice.js';
import { LiveProfile } from './LiveProfile.js';
import { RecordingBanner } from './RecordingBanner.js';
import { RecordingControls } from './RecordingControls.js';
import { GpsAccuracy, StatusLabel } from './RecordingStatus.js';
import { RecordingTimer } from './RecordingTimer.js';

const MIN_HEIGHT_FOR_PROFILE = 720;

function LiveStats() {
  const units = useUnits();
  const { distanceM, gainM, speedMps } = useSelector(selectRecording);
  const hasSignal = ['good', 'fair'].includes(useGpsQuality());
  return (
    <StatRow>
      <Stat label="Distance" value={formatDistance(distanceM, units, 2)} />
      <Stat label="Elevation gain" value={formatElevation(gainM, units)} />
      <Stat label="Speed" value={formatSpeed(hasSignal ? speedMps : null, units)} />
    </StatRow>
  );
}

export function LiveSummary() {
  const units = useUnits();
  const { distanceM, gainM } = useSelector(selectRecording);
  return (
    <AppText variant="secondary" numberOfLines={1} style={layoutStyles.shrink}>
      {formatDistance(distanceM, units, 2)} · {formatElevation(gainM, units)} up
    </AppText>
  );
}

function CompactPanel() {
  return (
    <>
      <Row>
        <View style={layoutStyles.fill}>
          <Row>
            <RecordingTimer variant="smallStat" />
            <StatusLabel />
          </Row>
          <LiveSummary />
        </View>
        <RecordingControls isCompact />
      </Row>
      <RecordingBanner />
      <View style={styles.divider} />
    </>
  );
}

export function RecordingPanel({ isCompact }) {
  const { height } = useSafeAreaFrame();
  if (isCompact) return <CompactPanel />;
  return (
    <>
      <View>
        <Row style={layoutStyles.spread}>
          <StatusLabel />
          <GpsAccuracy />
        </Row>
        <Row style={styles.timerRow}>
          <RecordingTimer variant="display" />
          <Slot name="recordingActions" />
        </Row>
      </View>
      <LiveStats />
      <RecordingBanner fallback={height >= MIN_HEIGHT_FOR_PROFILE && <LiveProfile />} />
      <RecordingControls />
    </>
  );
}

const styles = StyleSheet.create({
  timerRow: { justifyContent: 'space-between', flexWrap: 'wrap', marginBottom: -spacing.sm },
  divider: { height: 1, backgroundColor: colors.border },
});
