import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '../../ui/Button.js';
import { radii, shadows, spacing } from '../../ui/theme.js';
import { useStartRecording } from '../hooks/useStartRecording.js';
import { selectHasRecording } from '../recordingSlice.js';

export function RecordButton() {
  const { startRecording, permissionSheet } = useStartRecording();
  if (useSelector(selectHasRecording)) return null;
  return (
    <>
      <Button
        variant="recording"
        icon="record-circle"
        label="Record"
        style={styles.button}
        onPress={startRecording}
      />
      {permissionSheet}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    height: 56,
    paddingHorizontal: spacing.xl,
    borderRadius: radii.round,
    ...shadows.floating,
  },
});
