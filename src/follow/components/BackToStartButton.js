import { Button } from '../../ui/Button.js';
import { useRuntime } from '../../ui/runtimeContext.js';
import { useFollowStart } from '../hooks/useFollowStart.js';

/** Follows the track that is being recorded, in reverse. The recording continues. */
export function BackToStartButton() {
  const { recorder } = useRuntime();
  const { startFollowing, isStarting, permissionSheets } = useFollowStart();
  return (
    <>
      <Button
        variant="secondary"
        isCompact
        icon="arrow-u-left-top"
        label="Back to start"
        isLoading={isStarting}
        onPress={() =>
          startFollowing({ name: 'Back to start', points: [...recorder.getPoints()].reverse() })
        }
      />
      {permissionSheets}
    </>
  );
}
