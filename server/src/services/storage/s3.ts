import { createReadStream, createWriteStream } from 'node:fs';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { NotFound, paginateListObjectsV2, S3 } from '@aws-sdk/client-s3';
import { Upload } from '@aws-sdk/lib-storage';
import { MINUTE_MS } from '@surf/core/common';
import aws4 from 'aws4';
import { create as contentDisposition } from 'content-disposition';
import { contentType } from 'mime-types';
import { withScratchDir } from '../../platform/scratch.ts';
import { LINK_LIFETIME_MS } from '../../platform/signing.ts';
import type { ServiceTools } from '../tools.ts';
import { S3Uploads } from './s3-uploads.ts';
import { CACHE_CONTROL, type LinkOptions, type Storage } from './storage.ts';
import { databaseLocker } from './upload-locker.ts';

const HANDOVER_MS = MINUTE_MS;
/** A player keeps asking the address that it was redirected to, until the app renews its link. */
const PLAYER_HANDOVER_MS = 5 * MINUTE_MS;

interface S3Options {
  bucket: string;
  region: string;
  endpoint: string | undefined;
  publicEndpoint: string | undefined;
}

export function openS3Storage(
  { bucket: Bucket, region, endpoint, publicEndpoint = endpoint }: S3Options,
  { db, clock, log }: ServiceTools,
): Storage {
  const ignore = (): void => undefined;
  const config = {
    // Left alone, the SDK writes its warnings to the console. Its other lines hold whole requests.
    logger: { debug: ignore, info: ignore, error: ignore, warn: (message: string) => log.warn(message) },
    region,
    endpoint,
    forcePathStyle: Boolean(endpoint),
    requestHandler: { connectionTimeout: 5000, socketTimeout: 60_000 },
  };
  const s3 = new S3(config);
  const uploads = new S3Uploads({ ...config, bucket: Bucket });
  const bucketUrl = new URL(
    publicEndpoint
      ? `${new URL(publicEndpoint).origin}/${Bucket}/`
      : `https://${Bucket}.s3.${region}.amazonaws.com/`,
  );
  const objectAt = (
    Key: string,
  ): { Bucket: string; Key: string; ContentType: string; CacheControl: string } => ({
    Bucket,
    Key,
    ContentType: contentType(path.extname(Key)) || 'application/octet-stream',
    CacheControl: CACHE_CONTROL,
  });
  const get = async (Key: string): Promise<Readable> =>
    (await s3.getObject({ Bucket, Key })).Body as Readable;

  async function* keysUnder(Prefix: string): AsyncGenerator<string> {
    for await (const page of paginateListObjectsV2({ client: s3 }, { Bucket, Prefix }))
      yield* (page.Contents ?? []).map(({ Key = '' }) => Key);
  }

  // A page of clips needs 150 links, and the SDK's presigner runs its whole request pipeline for each.
  async function presign(
    key: string,
    { downloadAs }: LinkOptions,
    lifetimeMs: number,
    method = 'GET',
  ): Promise<string> {
    const query = [
      `X-Amz-Expires=${lifetimeMs / 1000}`,
      `X-Amz-Date=${clock
        .now()
        .toISOString()
        .replace(/[:-]|\.\d+/g, '')}`,
      ...(downloadAs
        ? [`response-content-disposition=${encodeURIComponent(contentDisposition(downloadAs))}`]
        : []),
    ];
    const request = {
      service: 's3',
      method,
      region,
      signQuery: true,
      host: bucketUrl.host,
      path: `${bucketUrl.pathname}${key}?${query.join('&')}`,
    };
    return `${bucketUrl.origin}${aws4.sign(request, await s3.config.credentials()).path}`;
  }

  return {
    origin: bucketUrl.origin,
    get,
    async put(key, content) {
      const Body = Buffer.isBuffer(content) ? content : createReadStream(content.path);
      await new Upload({ client: s3, params: { ...objectAt(key), Body } }).done();
    },
    size: (Key) =>
      s3.headObject({ Bucket, Key }).then(
        ({ ContentLength = 0 }) => ContentLength,
        (error: Error) => (error instanceof NotFound ? null : Promise.reject(error)),
      ),
    withFile: (key, work) =>
      withScratchDir(async (dir) => {
        const file = path.join(dir, path.basename(key));
        await pipeline(await get(key), createWriteStream(file));
        return work(file);
      }),
    async *keys() {
      // Unfinished uploads lie at the bucket's top level.
      for await (const key of keysUnder('')) if (key.includes('/')) yield key;
    },
    async remove(keyOrPrefix) {
      for await (const Key of keyOrPrefix.endsWith('/') ? keysUnder(keyOrPrefix) : [keyOrPrefix])
        await s3.deleteObject({ Bucket, Key });
    },
    signedUrl: (key, options = {}) => presign(key, options, LINK_LIFETIME_MS),
    async serve(http, key, options) {
      const lifetimeMs = key.endsWith('.mp4') && !options.downloadAs ? PLAYER_HANDOVER_MS : HANDOVER_MS;
      http.set({ 'Cache-Control': 'no-store', 'Access-Control-Allow-Origin': '*' });
      http.redirect(await presign(key, options, lifetimeMs, http.method));
    },
    uploads,
    uploadLocker: databaseLocker(db),
    async keepUpload(uploadId, key) {
      await uploads.complete(uploadId);
      await s3.copyObject({
        ...objectAt(key),
        CopySource: `${Bucket}/${uploadId}`,
        MetadataDirective: 'REPLACE',
      });
    },
  };
}
