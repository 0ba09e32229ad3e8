import { z } from 'zod';

export const sharingSettings = {
  /** The SHA-256 fingerprint of the certificate that signs the Android app, as Play Console shows it. */
  ANDROID_CERT_SHA256: z
    .string()
    .regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/, { error: 'Expected 32 pairs like 14:6D:E9' })
    .optional(),
};
