/** Tracks the foreground watcher and the background task, and changes them only when needed. */
export function createSubscriptions(location, fixHandlers) {
  let watcher = null;
  // The task survives the process, so its state is unknown (undefined) until the first change.
  let taskKey;

  return {
    async applyTask(task, isForeground) {
      const nextKey = JSON.stringify(task);
      if (nextKey === taskKey || (task && !isForeground)) return;
      await (task ? location.startBackgroundUpdates(task) : location.stopBackgroundUpdates());
      taskKey = nextKey;
    },

    /** Makes the next applyTask call start or stop the task again. */
    invalidateTask() {
      taskKey = undefined;
    },

    async applyWatcher(profile) {
      if (profile === (watcher?.profile ?? null)) return;
      watcher?.stopUpdates();
      watcher = null;
      if (profile)
        watcher = { profile, stopUpdates: await location.watchPosition(profile, fixHandlers) };
    },
  };
}
