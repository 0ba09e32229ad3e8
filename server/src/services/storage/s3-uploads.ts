import type { Readable } from 'node:stream';
import { NoSuchKey, NoSuchUpload, type S3ClientConfig } from '@aws-sdk/client-s3';
import { S3Store, type MetadataValue } from '@tus/s3-store';
import { ERRORS, type Upload } from '@tus/utils';

const nothing = (): Promise<undefined> => Promise.resolve(undefined);

/** tus's S3 store, mended where a crash or a second node would trip it. */
export class S3Uploads extends S3Store {
  readonly #lastPart = new Map<string, Promise<string>>();

  constructor(s3ClientConfig: S3ClientConfig & { bucket: string }) {
    // What one node cached would go stale when another changes the upload.
    super({ s3ClientConfig, cache: { get: nothing, set: nothing, delete: nothing } });
  }

  /** The store takes the sum of the parts as the offset, so a part must never land before an earlier one. */
  #inOrder(id: string, send: () => Promise<string>): Promise<string> {
    const sent = this.#lastPart.get(id)?.then(send) ?? send();
    this.#lastPart.set(id, sent);
    return sent;
  }

  protected override uploadPart(
    metadata: MetadataValue,
    body: Readable | Buffer,
    partNumber: number,
  ): Promise<string> {
    return this.#inOrder(metadata.file.id, () => super.uploadPart(metadata, body, partNumber));
  }

  protected override uploadIncompletePart(id: string, body: Readable): Promise<string> {
    return this.#inOrder(id, () => super.uploadIncompletePart(id, body));
  }

  override write(body: Readable, id: string, offset: number): Promise<number> {
    return super.write(body, id, offset).finally(() => this.#lastPart.delete(id));
  }

  /** The store reports any failure as a missing upload, which would make devices give up on it. */
  override async getUpload(id: string): Promise<Upload> {
    await this.getMetadata(id).catch((error: unknown) => {
      throw error instanceof NoSuchKey ? (ERRORS.FILE_NOT_FOUND as unknown) : error;
    });
    return super.getUpload(id);
  }

  /** Joins the parts, in case a crash came between the last part and that step. */
  async complete(id: string): Promise<void> {
    try {
      await this.finishMultipartUpload(await this.getMetadata(id), await this.retrieveParts(id));
    } catch (error) {
      if (!(error instanceof NoSuchUpload)) throw error;
    }
  }

  /** The store's own removal stops short for a finished upload, and leaves its bytes behind. */
  override async remove(id: string): Promise<void> {
    await super.remove(id).catch((error: unknown) => {
      if (error !== ERRORS.FILE_NOT_FOUND) throw error;
    });
    const Objects = [id, this.infoKey(id), this.partKey(id, true)].map((Key) => ({ Key }));
    await this.client.deleteObjects({ Bucket: this.bucket, Delete: { Objects } });
  }
}
