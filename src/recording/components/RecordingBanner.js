import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { LocationBanner } from '../../map/location/LocationBanner.js';
import { selectCanUseBackground, selectLocationProblem } from '../../map/location/locationSlice.js';
import { Banner } from '../../ui/Banner.js';
import { IconLabel } from '../../ui/IconLabel.js';
import { useRuntime } from '../../ui/runtimeContext.js';
import { useGpsQuality } from '../hooks/useGpsQuality.js';
import { selectRecording, updateRecording } from '../recordingSlice.js';

const PAUSE_BANNERS = {
  background: {
    icon: 'cellphone-lock',
    title: 'Paused when you left the app',
    message: 'To record with the screen off, allow location all the time.',
  },
  interrupted: {
    icon: 'restore',
    title: 'Paused at your last position',
    message: 'Headland was closed for a while. That time is not counted.',
  },
  location: {
    icon: 'map-marker-off-outline',
    title: 'Paused while location was off',
    message: 'Location works again. Resume to continue your track.',
  },
};

const SIGNAL_MESSAGES = {
  waiting: 'No points are being recorded. An open view of the sky helps.',
  weak: 'Your position is too uncertain to record. The track continues when the signal improves.',
};

function selectConditions(state) {
  const { status, pauseReason, hasWriteFailure, wasRecovered } = selectRecording(state);
  const hasLocationProblem = selectLocationProblem(state) !== null;
  return { status, pauseReason, hasWriteFailure, wasRecovered, hasLocationProblem };
}

function ForegroundOnlyNote() {
  if (useSelector(selectCanUseBackground)) return null;
  return <IconLabel icon="cellphone-lock" label="Recording pauses when you leave the app." />;
}

/** The most important condition of the recording, or `fallback` when there is none. */
export function RecordingBanner({ fallback }) {
  const { links } = useRuntime().platform;
  const dispatch = useDispatch();
  const quality = useGpsQuality();
  const { status, pauseReason, hasWriteFailure, wasRecovered, hasLocationProblem } = useSelector(
    selectConditions,
    shallowEqual,
  );

  if (hasWriteFailure) {
    return (
      <Banner
        tone="danger"
        title="Not stored yet"
        message="Free some space and keep Headland open. No points are lost."
      />
    );
  }
  if (hasLocationProblem) return <LocationBanner purpose="to continue recording" />;
  if (pauseReason === 'background') {
    return (
      <Banner
        {...PAUSE_BANNERS.background}
        actionLabel="Open settings"
        onAction={() => links.openSettings()}
      />
    );
  }
  if (pauseReason in PAUSE_BANNERS) return <Banner {...PAUSE_BANNERS[pauseReason]} />;
  if (status === 'recording' && quality in SIGNAL_MESSAGES) {
    return <Banner icon="satellite-variant" message={SIGNAL_MESSAGES[quality]} />;
  }
  if (wasRecovered) {
    return (
      <Banner
        tone="success"
        icon="restore"
        title="Recording recovered"
        message="Headland restarted and kept your track."
        onDismiss={() => dispatch(updateRecording({ wasRecovered: false }))}
      />
    );
  }
  return (
    <>
      {fallback}
      <ForegroundOnlyNote />
    </>
  );
}
