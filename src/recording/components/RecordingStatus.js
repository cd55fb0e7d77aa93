import { useSelector } from 'react-redux';
import { selectPosition } from '../../map/location/locationSlice.js';
import { formatElevation } from '../../ui/formatUnits.js';
import { IconLabel } from '../../ui/IconLabel.js';
import { colors } from '../../ui/theme.js';
import { useUnits } from '../../ui/useUnits.js';
import { useGpsQuality } from '../hooks/useGpsQuality.js';
import { selectRecordingStatus } from '../recordingSlice.js';

export function StatusLabel() {
  const isRecording = useSelector(selectRecordingStatus) === 'recording';
  const quality = useGpsQuality();
  if (!isRecording) return <IconLabel icon="pause-circle" color={colors.warning} label="Paused" />;
  if (quality === 'waiting')
    return <IconLabel icon="satellite-variant" color={colors.warning} label="Waiting for GPS" />;
  if (quality === 'weak')
    return <IconLabel icon="satellite-variant" color={colors.warning} label="Weak GPS signal" />;
  return <IconLabel icon="record-circle" color={colors.recording} label="Recording" />;
}

export function GpsAccuracy() {
  const units = useUnits();
  const quality = useGpsQuality();
  const accuracy = useSelector((state) => formatElevation(selectPosition(state)?.accuracy, units));
  if (quality === 'waiting') return null;
  return (
    <IconLabel
      icon="satellite-variant"
      iconColor={quality === 'good' ? colors.success : colors.warning}
      label={`GPS ±${accuracy}`}
    />
  );
}
