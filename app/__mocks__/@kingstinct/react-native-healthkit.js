// Follows ios/WorkoutsModule.swift and ios/WorkoutProxy.swift. Tests fill `store`.
const store = { workouts: [], readable: [] };

module.exports = {
  store,
  WorkoutActivityType: { running: 37, surfingSports: 45 },
  isHealthDataAvailable: () => true,
  async requestAuthorization({ toRead }) {
    store.readable = toRead;
    return true;
  },
  async queryWorkoutSamples({ filter: { uuid, workoutActivityType, date }, limit }) {
    if (!store.readable.includes('HKWorkoutTypeIdentifier')) throw new Error('Authorization not determined');
    return store.workouts
      .filter((workout) => uuid === undefined || workout.uuid === uuid)
      .filter(
        (workout) => workoutActivityType === undefined || workout.workoutActivityType === workoutActivityType,
      )
      .filter((workout) => !date || workout.endDate >= date.startDate)
      .slice(0, limit > 0 ? limit : undefined)
      .map(({ routes, ...workout }) => ({
        ...workout,
        getWorkoutRoutes: async () => (store.readable.includes('HKWorkoutRouteTypeIdentifier') ? routes : []),
      }));
  },
};
