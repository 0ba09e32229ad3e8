import { oc } from '@orpc/contract';
import { z } from 'zod';
import { byId, id, instant, isoTime, pageOf, pageQuery, userText } from '../common/index.ts';
import { clipProblemSchema, MAX_COPY_BYTES, MAX_UNFINISHED_CLIPS, priceSchema } from './limits.ts';
import { clipHoldSchema, fileTimeSchema, timeSourceSchema } from './time.ts';

export const clipStateSchema = z.enum(['uploading', 'processing', 'published', 'withdrawn', 'removed']);
export type ClipState = z.infer<typeof clipStateSchema>;

/** A clip as its filmer sees it. */
export const ownClipSchema = z.object({
  id,
  /** A clip listed from its small copy is `published` while its `original` is still `awaited`. */
  state: clipStateSchema,
  /** Why the clip is `removed`. To try again, create it under a new id. */
  problem: clipProblemSchema.nullable(),
  /** Set while the clip waits, unlisted and `processing`, for an `edit` that settles its time. */
  hold: clipHoldSchema.nullable(),
  /** Only a `verified` original is sold, and only then is the filmer's own file safe to erase. */
  original: z.enum(['awaited', 'checking', 'verified']),
  /** While the original is awaited: when the clip will be removed for want of it. */
  originalDueAt: isoTime.nullable(),
  /** A fault on the server is holding up processing. Nothing is lost, and it carries on by itself. */
  delayed: z.boolean(),
  /** The server holds the filmer's file, and `download` gives it back. */
  downloadable: z.boolean(),
  /** When a refused file will be deleted. */
  keptUntil: isoTime.nullable(),
  /** A surfer has marked the clip as theirs, so its original should go first. */
  wanted: z.boolean(),
  spotId: id,
  outingId: id,
  cameraId: id,
  stackId: id.nullable(),
  fileName: z.string(),
  sizeBytes: z.int(),
  recordedStart: isoTime,
  timeSource: timeSourceSchema,
  /** What the server read in the original; null until it has. */
  fileTime: fileTimeSchema.nullable(),
  /** 0 until the server has seen the copy or the original. */
  durationS: z.number(),
  priceJpy: z.int(),
  thumbUrl: z.string().nullable(),
  previewUrl: z.string().nullable(),
  /** The preview that follows the rider, once one has been found. */
  closeUpUrl: z.string().nullable(),
});
export type OwnClip = z.infer<typeof ownClipSchema>;

const sha256 = z.string().regex(/^[0-9a-f]{64}$/);

/** The time was read from a clock with no zone, so it is read again if the clip moves to a spot in another. */
const localTime = z.boolean().optional();

const newClipSchema = z.object({
  id,
  spotId: id,
  recordedStart: instant,
  /** `filmer` when left out. */
  timeSource: timeSourceSchema.optional(),
  localTime,
  priceJpy: priceSchema,
  fileName: userText(255).min(1),
  sizeBytes: z.int().min(0),
  /** Groups the clips of one visit. Left out, or if that outing is at another spot, the grouping rule decides. */
  outingId: id.optional(),
  /** Clips with one `id` came from one clock, and are corrected together. An outing's clips with none share one. */
  camera: z.object({ id, name: userText(80).optional() }).optional(),
  stackId: id.optional(),
  /** From `readFootage`. If the filmer already has this file, the reply is that clip, under its own id. */
  fingerprint: z
    .string()
    .regex(/^[\w-]{1,100}$/)
    .optional(),
  /** Of the whole original, in hex. It may come later, through `setChecksum` or by repeating this call. */
  sha256: sha256.optional(),
});
export type NewClip = z.infer<typeof newClipSchema>;

const side = z.int().min(1).max(16_384);

const newCopySchema = z.object({
  id,
  /** Names one encoding. The same id resumes its upload, and a new one starts afresh. */
  copyId: id,
  sizeBytes: z.int().min(1).max(MAX_COPY_BYTES),
  /** The original as displayed. Surfers see these figures until the server has measured it. */
  original: z.object({ width: side, height: side, fps: z.number().min(0).max(1000) }),
});
export type NewCopy = z.infer<typeof newCopySchema>;

const clipIds = z.array(id).min(1).max(MAX_UNFINISHED_CLIPS);
const listing = z.enum(['published', 'withdrawn']);

const clipChangesSchema = z.object({
  priceJpy: priceSchema.optional(),
  /** The clips leave their outing. If they are all of it, it moves with them. */
  spotId: id.optional(),
  /** Null takes the clips out of their stack. */
  stackId: id.nullable().optional(),
  /** Withdraws or republishes. Clips that have not been published are left as they are. */
  state: listing.optional(),
  /** Any of these marks the time as the filmer's own and ends a hold. A future time is refused. */
  time: z
    .discriminatedUnion('kind', [
      /**
       * "This clip was really at `recordedStart`": every edited clip moves by the same amount. `clipId` is one of
       * them. To shift by a duration, add it to any one clip's start; a repeated request then moves nothing twice.
       */
      z.object({ kind: z.literal('move'), clipId: id, recordedStart: instant, localTime }),
      /** Each clip takes its `fileTime`. One whose file gives no time is left as it is. */
      z.object({ kind: z.literal('useFile') }),
      /** Each clip keeps the time that it has. */
      z.object({ kind: z.literal('keep') }),
    ])
    .optional(),
});
export type ClipChanges = z.infer<typeof clipChangesSchema>;

const ownClips = z.object({ items: z.array(ownClipSchema) });

export const clipsContract = {
  /**
   * Safe to repeat: that gives a fresh link (they last 15 minutes) and changes nothing but a late `sha256`.
   * `uploadUrl` is an upload that already exists: HEAD for the offset, then PATCH. HEAD on a finished one gives its
   * full length, and on a removed clip 410. Refuses with a `ClipProblem` code or `too_many_uploads`.
   * `backgroundUploadUrl` is the same upload, until the original is due, and accepts a PATCH from an earlier offset.
   */
  create: oc
    .route({
      method: 'POST',
      path: '/clips',
      summary: 'Start a tus upload; repeat the call for a fresh link',
    })
    .input(newClipSchema)
    .output(ownClipSchema.extend({ uploadUrl: z.string(), backgroundUploadUrl: z.string() })),
  /**
   * A small copy (short side 540 to 720, same length and shape, no watermark) lists the clip ahead of its original.
   * `uploadUrl` is null when the server has no more use for one. A copy that cannot be read is ignored.
   */
  startCopy: oc
    .route({ method: 'POST', path: '/clips/{id}/copy', summary: 'Start the tus upload of a small copy' })
    .input(newCopySchema)
    .output(z.object({ uploadUrl: z.string().nullable() })),
  /** Send it before the original's last byte. Later, a different one is refused with `checksum_too_late`. */
  setChecksum: oc
    .route({ method: 'PUT', path: '/clips/{id}/checksum', summary: "Give the original's SHA-256" })
    .input(z.object({ id, sha256 }))
    .output(ownClipSchema),
  get: oc.route({ method: 'GET', path: '/clips/{id}' }).input(byId).output(ownClipSchema),
  list: oc.route({ method: 'GET', path: '/clips' }).input(pageQuery).output(pageOf(ownClipSchema)),
  /** For an upload queue to poll. Ids that are not the filmer's are left out. */
  status: oc
    .route({ method: 'POST', path: '/clips/status', summary: 'Many clips at once' })
    .input(z.object({ ids: clipIds }))
    .output(ownClips),
  /** Which of these files the filmer has already sent or begun, before any is created. */
  known: oc
    .route({ method: 'POST', path: '/clips/known', summary: 'Find clips by fingerprint' })
    .input(
      z.object({ fingerprints: z.array(newClipSchema.shape.fingerprint.unwrap()).max(MAX_UNFINISHED_CLIPS) }),
    )
    .output(z.object({ items: z.array(ownClipSchema.extend({ fingerprint: z.string() })) })),
  update: oc
    .route({ method: 'PATCH', path: '/clips/{id}' })
    .input(clipChangesSchema.extend({ id }))
    .output(ownClipSchema),
  /** All or nothing, at any stage of the upload. */
  edit: oc
    .route({ method: 'PATCH', path: '/clips', summary: 'Change many clips at once' })
    .input(clipChangesSchema.extend({ ids: clipIds }))
    .output(ownClips),
  /**
   * "This clip really began at `wallClock`, local time at its spot." Its camera's other clips move with it, in
   * every outing, unless their time is proven. A proven clip moves alone. Replies with the clips that moved.
   */
  correctCamera: oc
    .route({ method: 'PUT', path: '/clips/{id}/clock', summary: "Correct the clock of a clip's camera" })
    .input(z.object({ id, wallClock: z.iso.datetime({ local: true }).regex(/^(199|20\d)\d-.{5}T[\d:]+$/) }))
    .output(ownClips),
  /**
   * Discards clips that were never on sale, with their files, and clears refused ones from the filmer's lists.
   * The others come back unchanged: withdraw those.
   */
  cancel: oc
    .route({ method: 'POST', path: '/clips/cancel', summary: 'Discard unfinished, held or refused clips' })
    .input(z.object({ ids: clipIds }))
    .output(ownClips),
};
