import {
  ExerciseType,
  getSdkStatus,
  initialize,
  readRecord,
  readRecords,
  requestExerciseRoute,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';
import type * as Ios from './health';

export const health: typeof Ios.health = {
  name: 'healthConnect',
  isAvailable: async () => (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE,
  async askAccess() {
    await initialize();
    const granted = await requestPermission([{ accessType: 'read', recordType: 'ExerciseSession' }]);
    return granted.some(({ recordType }) => recordType === 'ExerciseSession');
  },
  async surfsSince(since) {
    await initialize();
    const { records } = await readRecords('ExerciseSession', {
      timeRangeFilter: { operator: 'after', startTime: since.toISOString() },
      ascendingOrder: false,
    });
    return records.flatMap(({ exerciseType, metadata, startTime, endTime }) =>
      exerciseType === ExerciseType.SURFING && metadata?.id
        ? { id: metadata.id, startAt: startTime, endAt: endTime }
        : [],
    );
  },
  async routeOf(id) {
    await initialize();
    const { exerciseRoute } = await readRecord('ExerciseSession', id);
    // The module's types declare a numeric enum here, but its Kotlin sends the name.
    const needsConsent = String(exerciseRoute?.type) === 'CONSENT_REQUIRED';
    // It rejects only when the surfer declines.
    const route = needsConsent
      ? await requestExerciseRoute(id).catch(() => null)
      : (exerciseRoute?.route ?? []);
    return (
      route &&
      route.map(({ time, latitude, longitude }) => ({ at: Date.parse(time), lat: latitude, lon: longitude }))
    );
  },
};
