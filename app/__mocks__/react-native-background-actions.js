// Follows src/index.js, BackgroundActionsModule.java and RNBackgroundActionsTask.java. Tests read `system`.
const { AppState } = require('react-native');

/** `notification` is what the running service shows. `crashes` holds what would have ended the app. */
const system = { notification: null, starts: 0, crashes: [] };
let starting = false;

module.exports = {
  system,
  async start(task, options) {
    if (AppState.currentState !== 'active') throw new Error('ForegroundServiceStartNotAllowedException');
    if (!options.foregroundServiceType?.length) system.crashes.push('InvalidForegroundServiceTypeException');
    starting = true;
    // The call resolves before the service exists.
    setTimeout(() => {
      starting = false;
      Object.assign(system, { notification: options, starts: system.starts + 1 });
      task();
    }, 20);
  },
  async updateNotification(changes) {
    system.notification = { ...system.notification, ...changes };
  },
  async stop() {
    if (starting) system.crashes.push('ForegroundServiceDidNotStartInTimeException');
    system.notification = null;
  },
};
