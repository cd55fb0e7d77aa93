import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { showOnMap } from '../../map/showOnMap.js';
import { Icon } from '../../ui/Icon.js';
import { useRuntime } from '../../ui/runtimeContext.js';
import { colors, sizes, spacing } from '../../ui/theme.js';
import { Touchable } from '../../ui/Touchable.js';
import { selectHasRecording } from '../recordingSlice.js';
import { LiveSummary } from './RecordingPanel.js';
import { StatusLabel } from './RecordingStatus.js';
import { RecordingTimer } from './RecordingTimer.js';

/** The slim bar that other tabs show during a recording. */
export function RecordingBar() {
  const runtime = useRuntime();
  if (!useSelector(selectHasRecording)) return null;
  return (
    <Touchable
      aria-label="Show the recording"
      style={styles.bar}
      onPress={() => showOnMap(runtime)}
    >
      <StatusLabel />
      <RecordingTimer variant="label" style={styles.timer} />
      <View style={styles.summary}>
        <LiveSummary />
      </View>
      <Icon name="chevron-right" size={20} color={colors.mutedText} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    backgroundColor: colors.card,
  },
  timer: { fontVariant: ['tabular-nums'] },
  summary: { flex: 1, flexDirection: 'row', justifyContent: 'flex-end' },
});
