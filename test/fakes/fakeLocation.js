import { createEmitter } from './createEmitter.js';

/** The location interface, with `permission`, `task` and `deliverFixes` for the caller to drive. */
export function createFakeLocation({ appState, permission }) {
  const watchers = new Set();
  const headings = createEmitter();
  let taskHandlers = null;

  const location = {
    permission: { level: 'always', isPrecise: true, areServicesEnabled: true, ...permission },
    task: null,
    watchers,
    getPermission: async () => ({ ...location.permission }),

    async requestForegroundPermission() {
      if (location.permission.level === 'undetermined') location.permission.level = 'whileInUse';
    },
    async requestBackgroundPermission() {
      if (location.permission.level === 'whileInUse') location.permission.level = 'always';
    },
    async watchPosition(profile, handlers) {
      const watcher = { profile, ...handlers };
      watchers.add(watcher);
      return () => watchers.delete(watcher);
    },
    watchHeading: async (listener) => headings.subscribe(listener),
    async startBackgroundUpdates(task) {
      if (!appState.getIsForeground()) throw new Error('The task cannot start in the background');
      location.task = task;
    },
    async stopBackgroundUpdates() {
      location.task = null;
    },

    registerTask(handlers) {
      taskHandlers = handlers;
    },
    deliverHeading: headings.emit,

    /** Delivers `fixes` to whichever subscriptions would receive them on a phone. */
    async deliverFixes(fixes) {
      const { level, areServicesEnabled } = location.permission;
      if (!areServicesEnabled || level === 'denied') return;
      const receivers = appState.getIsForeground() ? [...watchers] : [];
      if (location.task) receivers.push(taskHandlers);
      await Promise.all(receivers.map((receiver) => receiver.receiveFixes(fixes)));
    },
  };
  return location;
}
