import { useDispatch, useSelector } from 'react-redux';
import { openSheet } from '../../map/mapSlice.js';
import { Button } from '../../ui/Button.js';
import { IconButton } from '../../ui/IconButton.js';
import { layoutStyles, Row } from '../../ui/Row.js';
import { useRuntime } from '../../ui/runtimeContext.js';
import { colors } from '../../ui/theme.js';
import { useStartRecording } from '../hooks/useStartRecording.js';
import { selectRecordingStatus } from '../recordingSlice.js';

export function RecordingControls({ isCompact }) {
  const { recorder, platform } = useRuntime();
  const dispatch = useDispatch();
  const isRecording = useSelector(selectRecordingStatus) === 'recording';
  const { startRecording, permissionSheet } = useStartRecording();

  function pauseRecording() {
    platform.haptics.playImpact();
    recorder.pauseRecording();
  }

  function stopRecording() {
    pauseRecording();
    dispatch(openSheet({ name: 'saveRecording' }));
  }

  const toggleProps = isRecording
    ? { icon: 'pause', label: 'Pause', onPress: pauseRecording }
    : { icon: 'play', label: 'Resume', onPress: startRecording };
  const stopProps = { icon: 'stop', label: 'Stop', onPress: stopRecording };

  return (
    <Row>
      {isCompact ? (
        <>
          <IconButton variant="square" {...toggleProps} />
          <IconButton variant="square" color={colors.recording} {...stopProps} />
        </>
      ) : (
        <>
          <Button
            variant={isRecording ? 'secondary' : 'recording'}
            style={layoutStyles.fill}
            {...toggleProps}
          />
          <Button
            variant={isRecording ? 'recording' : 'secondary'}
            style={layoutStyles.fill}
            {...stopProps}
          />
        </>
      )}
      {permissionSheet}
    </Row>
  );
}
