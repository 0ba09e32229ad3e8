import { MemoryLocker } from '@tus/server';
import { z } from 'zod';
import type { ServiceTools } from '../tools.ts';
import { openDiskStorage } from './disk.ts';
import type { Storage } from './storage.ts';
import { databaseLocker } from './upload-locker.ts';

/** Credentials come from the AWS SDK's usual sources, such as AWS_ACCESS_KEY_ID or the machine's role. */
export const storageSettings = {
  S3_BUCKET: z.string().optional(),
  S3_REGION: z.string().default('ap-northeast-1'),
  S3_ENDPOINT: z.url({ protocol: /^https?$/ }).optional(),
  /** Where devices reach the store, if that differs from S3_ENDPOINT. */
  S3_PUBLIC_ENDPOINT: z.url({ protocol: /^https?$/ }).optional(),
};
type StorageSettings = z.output<z.ZodObject<typeof storageSettings>> & {
  SURF_DATA_DIR: string;
  DATABASE_URL?: string;
};

export async function chooseStorage(settings: StorageSettings, tools: ServiceTools): Promise<Storage> {
  const {
    S3_BUCKET: bucket,
    S3_REGION: region,
    S3_ENDPOINT: endpoint,
    S3_PUBLIC_ENDPOINT: publicEndpoint,
  } = settings;
  if (!bucket)
    return openDiskStorage(
      settings.SURF_DATA_DIR,
      tools.links,
      settings.DATABASE_URL ? databaseLocker(tools.db) : new MemoryLocker(),
    );
  // The AWS SDK is slow to load, so only those who use it wait for it.
  const { openS3Storage } = await import('./s3.ts');
  return openS3Storage({ bucket, region, endpoint, publicEndpoint }, tools);
}
