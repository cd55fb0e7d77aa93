import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { showOnMap } from '../../map/showOnMap.js';
import { AccessoryBar } from '../../ui/AccessoryBar.js';
import { useRuntime } from '../../ui/runtimeContext.js';
import { selectHasRecording } from '../recordingSlice.js';
import { LiveSummary } from './RecordingPanel.js';
import { StatusLabel } from './RecordingStatus.js';
import { RecordingTimer } from './RecordingTimer.js';

/** The slim bar that other tabs show during a recording. */
export function RecordingBar() {
  const runtime = useRuntime();
  if (!useSelector(selectHasRecording)) return null;
  return (
    <AccessoryBar aria-label="Show the recording" onPress={() => showOnMap(runtime)}>
      <StatusLabel />
      <RecordingTimer variant="label" style={styles.timer} />
      <View style={styles.summary}>
        <LiveSummary />
      </View>
    </AccessoryBar>
  );
}

const styles = StyleSheet.create({
  timer: { fontVariant: ['tabular-nums'] },
  summary: { flex: 1, flexDirection: 'row', justifyContent: 'flex-end' },
});
