import { useSelector } from 'react-redux';
import { AppText } from '../../ui/AppText.js';
import { formatTimer } from '../../ui/formatTime.js';
import { useNow } from '../../ui/useNow.js';
import { getElapsedS, selectRecording } from '../recordingSlice.js';

/** The elapsed time, computed from timestamps. `props` go to AppText. */
export function RecordingTimer(props) {
  const nowMs = useNow(500);
  const recording = useSelector(selectRecording);
  return (
    <AppText role="timer" maxFontSizeMultiplier={1.2} {...props}>
      {formatTimer(getElapsedS(recording, Math.max(nowMs, recording.lastFixAtMs)))}
    </AppText>
  );
}
