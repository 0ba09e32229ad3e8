import { stopPushes } from '@/features/notifications';
import { forgetPictures } from '@/features/offline';
import { setGeofence } from '@/features/sessions';
import { dropKeptFiles, releaseRecordings } from '@/features/uploads';
import { chooseLocale } from '@/platform/i18n';
import { dropOriginals } from '@/platform/originals';
import { outboxFiles } from '@/platform/outbox-files';
import { onSignOut } from '@/platform/store';

// All that an account leaves on the device outside its stores. It may date from an earlier run of the app,
// so it is listed here rather than in modules that this run may never load.
onSignOut(() => stopPushes());
onSignOut(() => setGeofence(null));
onSignOut(() => forgetPictures());
onSignOut(() => dropOriginals());
onSignOut(() => dropKeptFiles());
onSignOut(() => releaseRecordings());
onSignOut(() => outboxFiles.dropAll());
onSignOut(() => chooseLocale(null));
