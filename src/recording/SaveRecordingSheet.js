import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { object, string } from 'yup';
import { MapSheet } from '../map/components/MapSheet.js';
import { ACTIVITIES, MAX_NAME_LENGTH, nameSchema } from '../tracks/recordSchema.js';
import { AppText } from '../ui/AppText.js';
import { Banner } from '../ui/Banner.js';
import { Button } from '../ui/Button.js';
import { Chip } from '../ui/Chip.js';
import { ConfirmSheet } from '../ui/ConfirmSheet.js';
import { formatDuration } from '../ui/formatTime.js';
import { formatDistance, formatElevation } from '../ui/formatUnits.js';
import { layoutStyles, Row } from '../ui/Row.js';
import { useRuntime } from '../ui/runtimeContext.js';
import { SheetHeader } from '../ui/Sheet.js';
import { TextField } from '../ui/TextField.js';
import { useAction } from '../ui/useAction.js';
import { useForm } from '../ui/useForm.js';
import { useUnits } from '../ui/useUnits.js';
import { getDefaultActivity, getDefaultName } from './defaultTrackDetails.js';
import { useStartRecording } from './hooks/useStartRecording.js';
import { selectRecording } from './recordingSlice.js';
import { MIN_POINT_COUNT } from './services/createTrackFields.js';

const SCHEMA = object({ name: nameSchema, activity: string().oneOf(Object.keys(ACTIVITIES)) });

function SaveForm({ recording, onClose }) {
  const { recorder, navigator } = useRuntime();
  const units = useUnits();
  const [saveTrack] = useAction(async (details) => {
    const record = await recorder.saveRecording(details);
    onClose();
    navigator.openScreen('TrackDetail', { recordId: record.id });
  }, 'The track could not be saved. Free some space and try again; the recording is kept.');
  const { values, isSubmitting, setValue, getFieldProps, submitForm } = useForm({
    schema: SCHEMA,
    initialValues: {
      name: getDefaultName(recorder.getPoints()[0].t),
      activity: getDefaultActivity(recording),
    },
    onSubmit: saveTrack,
  });
  const { distanceM, gainM, endedDurationS } = recording;

  return (
    <>
      <Row style={[layoutStyles.spread, layoutStyles.wrap]}>
        <AppText role="heading" variant="sheetTitle">
          Save track
        </AppText>
        <AppText variant="secondary">
          {formatDistance(distanceM, units)} · {formatElevation(gainM, units)} ·{' '}
          {formatDuration(endedDurationS)}
        </AppText>
      </Row>
      <TextField
        label="Name"
        maxLength={MAX_NAME_LENGTH}
        selectTextOnFocus
        returnKeyType="done"
        {...getFieldProps('name')}
      />
      <Row role="radiogroup" aria-label="Activity" style={styles.activities}>
        {Object.entries(ACTIVITIES).map(([activity, { label, icon }]) => (
          <Chip
            key={activity}
            role="radio"
            aria-checked={activity === values.activity}
            label={label}
            icon={icon}
            isSelected={activity === values.activity}
            onPress={() => setValue('activity', activity)}
          />
        ))}
      </Row>
      <Button label="Save" isLoading={isSubmitting} onPress={submitForm} />
    </>
  );
}

/** Opened by Stop. Closing it leaves the recording paused. */
export function SaveRecordingSheet({ onClose }) {
  const { recorder } = useRuntime();
  const units = useUnits();
  const recording = useSelector(selectRecording);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { startRecording, permissionSheet } = useStartRecording();
  const [discardRecording, isDiscarding] = useAction(async () => {
    await recorder.discardRecording();
    onClose();
  }, 'The recording could not be discarded. Try again.');
  if (recording.status === 'none') return null;
  const isTooShort = recording.pointCount < MIN_POINT_COUNT;

  async function resumeRecording() {
    await startRecording();
    onClose();
  }

  return (
    <>
      <MapSheet maxHeightRatio={0.8} onClose={onClose}>
        {isTooShort ? (
          <>
            <SheetHeader title="Save track" />
            <Banner
              icon="map-marker-distance"
              title="Too short to save"
              message="A track needs at least two points. Resume and move a little further."
            />
          </>
        ) : (
          <SaveForm recording={recording} onClose={onClose} />
        )}
        <Row>
          <Button
            variant="danger"
            icon="delete-outline"
            label="Discard"
            style={layoutStyles.fill}
            onPress={() => setIsConfirmingDiscard(true)}
          />
          <Button
            variant={isTooShort ? 'recording' : 'secondary'}
            icon="play"
            label="Resume"
            style={layoutStyles.fill}
            onPress={resumeRecording}
          />
        </Row>
      </MapSheet>
      {permissionSheet}
      {isConfirmingDiscard && (
        <ConfirmSheet
          title="Discard this recording?"
          message={`The ${formatDistance(recording.distanceM, units)} that you recorded will be deleted. This cannot be undone.`}
          confirmLabel="Discard recording"
          isLoading={isDiscarding}
          onConfirm={discardRecording}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ activities: { flexWrap: 'wrap', rowGap: 0 } });
