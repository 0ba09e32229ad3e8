import { channelSchema } from '@surf/core/purchases';
import { Platform } from 'react-native';

/** Tells the server whether a page in the browser should lead back to the web app or to the phone's. */
export const channel = channelSchema.parse(Platform.OS);
