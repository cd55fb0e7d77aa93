import { getDefaultActivity } from '../../recording/defaultTrackDetails.js';
import { getElapsedS, selectRecording } from '../../recording/recordingSlice.js';
import { Button } from '../../ui/Button.js';
import { useRuntime } from '../../ui/runtimeContext.js';
import { useFollowStart } from '../hooks/useFollowStart.js';

/** Follows the track that is being recorded, in reverse. The recording continues. */
export function BackToStartButton() {
  const { recorder, store, platform } = useRuntime();
  const { startFollowing, isStarting, permissionSheets } = useFollowStart();

  function followTrackBack() {
    const recording = selectRecording(store.getState());
    const endedDurationS = getElapsedS(recording, platform.clock.now());
    startFollowing({
      name: 'Back to start',
      points: [...recorder.getPoints()].reverse(),
      activity: getDefaultActivity({ ...recording, endedDurationS }),
    });
  }

  return (
    <>
      <Button
        variant="secondary"
        isCompact
        icon="arrow-u-left-top"
        label="Back to start"
        isLoading={isStarting}
        onPress={followTrackBack}
      />
      {permissionSheets}
    </>
  );
}
