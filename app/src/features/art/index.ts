export { PackRecovery } from './pack-recovery';
export { refreshTries } from './queries';
