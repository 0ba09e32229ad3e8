export { ChooserButtons, ChooserCard } from './chooser';
export { knowsNetworkKind } from './device/network';
export { QueuePanel } from './queue/queue-panel';
export { useQueue, useUnfinishedUploads } from './queue/store';
export { UploadRunner } from './queue/upload-runner';
export { useDraft } from './review/draft';
export { ReviewScreen } from './review/review-screen';
export { Skipped } from './review/skipped';
export { useIntake, type Intake } from './use-intake';
