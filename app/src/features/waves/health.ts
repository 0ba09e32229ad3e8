import {
  isHealthDataAvailable,
  queryWorkoutSamples,
  requestAuthorization,
  WorkoutActivityType,
} from '@kingstinct/react-native-healthkit';
import type { Fix } from '@surf/core/waves';

export interface Workout {
  id: string;
  startAt: string;
  endAt: string;
}

/** Apple Health here, Health Connect in the Android twin, and nothing on the web. */
export interface Health {
  name: 'appleHealth' | 'healthConnect';
  isAvailable: () => Promise<boolean>;
  /** False only where the system says that access was refused. iOS never tells, and lists nothing instead. */
  askAccess: () => Promise<boolean>;
  /** Newest first. */
  surfsSince: (since: Date) => Promise<Workout[]>;
  /** Null if the surfer would not share the route. */
  routeOf: (workoutId: string) => Promise<Fix[] | null>;
}

export const health: Health | null = {
  name: 'appleHealth',
  isAvailable: () => Promise.resolve(isHealthDataAvailable()),
  askAccess: () =>
    requestAuthorization({ toRead: ['HKWorkoutTypeIdentifier', 'HKWorkoutRouteTypeIdentifier'] }),
  async surfsSince(startDate) {
    const filter = { workoutActivityType: WorkoutActivityType.surfingSports, date: { startDate } };
    // A limit of 0 is none.
    return (await queryWorkoutSamples({ filter, limit: 0, ascending: false })).map((workout) => ({
      id: workout.uuid,
      startAt: workout.startDate.toISOString(),
      endAt: workout.endDate.toISOString(),
    }));
  },
  async routeOf(uuid) {
    const [workout] = await queryWorkoutSamples({ filter: { uuid }, limit: 1 });
    return ((await workout?.getWorkoutRoutes()) ?? [])
      .flatMap(({ locations }) => locations)
      .map(({ date, latitude, longitude }) => ({ at: date.getTime(), lat: latitude, lon: longitude }));
  },
};
