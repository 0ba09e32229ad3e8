// Follows HealthConnectManager.kt and ReactExerciseSessionRecord.kt. Tests fill `store`.
const store = { records: [], granted: [], initialized: false, sharesRoutes: true };

const withClient =
  (call) =>
  async (...input) => {
    if (!store.initialized) throw new Error('Health Connect client is not initialized');
    return call(...input);
  };

/** Another app's route is withheld until the person agrees to share that one. */
function readable() {
  if (store.granted.length === 0) throw new Error('SecurityException');
  return store.records.map(({ route, ...record }) => ({
    ...record,
    exerciseRoute: { type: route.length > 0 ? 'CONSENT_REQUIRED' : 'NO_DATA', route: [] },
  }));
}

module.exports = {
  ...jest.requireActual('../../node_modules/react-native-health-connect/src/constants.ts'),
  store,
  getSdkStatus: async () => 3,
  initialize: async () => (store.initialized = true),
  requestPermission: withClient((permissions) => (store.granted = permissions)),
  readRecords: withClient((_type, { timeRangeFilter }) => ({
    records: readable().filter(({ startTime }) => startTime >= timeRangeFilter.startTime),
  })),
  readRecord: withClient((_type, id) => readable().find(({ metadata }) => metadata.id === id)),
  requestExerciseRoute: withClient((id) => {
    if (!store.sharesRoutes) throw new Error('Request to access exercise route denied by user!');
    return store.records.find(({ metadata }) => metadata.id === id).route;
  }),
};
