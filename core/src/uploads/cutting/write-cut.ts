import {
  EncodedAudioPacketSource,
  EncodedPacketSink,
  EncodedVideoPacketSource,
  MovOutputFormat,
  Mp4OutputFormat,
  Output,
  StreamTarget,
  type EncodedPacket,
  type MetadataTags,
  type StreamTargetChunk,
} from 'mediabunny';
import type { FileTime } from '../../clips/index.ts';
import { logNote, sampleEntryOf, withSampleEntry } from '../../footage/index.ts';
import type { Span } from '../marks.ts';
import type { Chapter, Recording } from './recording.ts';

/** Puts bytes at a place in the new file. */
export type Write = (position: number, bytes: Uint8Array<ArrayBuffer>) => Promise<void>;

interface Cut extends Span {
  /** Of its own first frame. */
  time: FileTime;
}

/** Less than any frame, and more than a rounded time is off by. */
const TICK_S = 1e-4;
const WRITE_BYTES = 4 * 1024 ** 2;

/** From the keyframe at the start, to the first place after the end where no frame needs a later one. Timed from 0. */
async function* videoPackets(chapters: Chapter[], { startS, endS }: Span): AsyncGenerator<EncodedPacket> {
  let shownUntilS = startS;
  for (const chapter of chapters) {
    const packets = new EncodedPacketSink(chapter.video);
    const fromS = Math.max(startS, chapter.startS);
    let packet = await packets.getKeyPacket(fromS - chapter.shiftS + TICK_S);
    for (; packet; packet = await packets.getNextPacket(packet)) {
      const atS = packet.timestamp + chapter.shiftS;
      // In an open group, these follow the keyframe but are shown before it, and need the group before.
      if (atS < fromS - TICK_S) continue;
      if (atS >= shownUntilS - packet.duration / 2 && shownUntilS >= Math.min(endS, chapter.endS) - TICK_S)
        break;
      shownUntilS = Math.max(shownUntilS, atS + packet.duration);
      yield packet.clone({ timestamp: Math.max(0, atS - startS) });
    }
  }
}

/** The first one begins a little before 0, which the file's edit list hides. */
async function* audioPackets(chapters: Chapter[], { startS }: Span): AsyncGenerator<EncodedPacket> {
  let heardUntilS = -Infinity;
  for (const { audio, shiftS, ...chapter } of chapters) {
    if (!audio) continue;
    const packets = new EncodedPacketSink(audio);
    const fromS = Math.max(startS, chapter.startS) - shiftS;
    let packet = (await packets.getPacket(fromS)) ?? (await packets.getFirstPacket());
    for (; packet; packet = await packets.getNextPacket(packet)) {
      const atS = packet.timestamp + shiftS;
      // A chapter's sound may outlast its picture, and overlap the next one's.
      if (atS + packet.duration / 2 < heardUntilS || atS + packet.duration <= startS) continue;
      heardUntilS = atS + packet.duration;
      yield packet.clone({ timestamp: atS - startS });
    }
  }
}

/** The date is written so that `timeOf` reads back the same time, and trusts it no more than the recording's. */
function tagsFor({ recordedStart, wallClock, timeTrusted }: FileTime, { log }: Chapter): MetadataTags {
  const date = recordedStart ? recordedStart.slice(0, 19) + (timeTrusted ? '+0000' : 'Z') : wallClock;
  return {
    // Otherwise it is the time of cutting, and the same cut made again would be another file.
    creationTime: recordedStart ? new Date(recordedStart) : null,
    raw: { 'com.apple.quicktime.creationdate': date, log_curve: log && logNote(log) },
  };
}

/** Older players, and ffmpeg 5, read a camera's uncompressed sound only from QuickTime. */
async function isQuickTime({ quickTime, audio }: Chapter): Promise<boolean> {
  return quickTime || /^(pcm|[au]law)/.test((await audio?.getCodec()) ?? '');
}

/**
 * Copies a span's packets into a new file, a few megabytes at a time, and gives the file's extension. The span must
 * start on one of the recording's keyframes. The same span always gives the same bytes.
 */
export async function writeCut(
  recording: Recording,
  cut: Cut,
  write: Write,
  onProgress: (doneS: number) => void = () => {},
): Promise<string> {
  const chapters = recording.chapters.filter(
    ({ startS, endS }) => startS < cut.endS - TICK_S && endS > cut.startS + TICK_S,
  );
  const [first] = chapters;
  const codec = await first?.video.getCodec();
  if (!first || !codec) throw new Error('The span is outside the recording');
  const soundCodec = await first.audio?.getCodec();

  let moov: { data: Uint8Array; position: number } = { data: new Uint8Array(), position: 0 };
  const format = new ((await isQuickTime(first)) ? MovOutputFormat : Mp4OutputFormat)({
    fastStart: false,
    metadataFormat: 'mdta',
    onMoov: (data, position) => (moov = { data, position }),
  });
  const stream = new WritableStream<StreamTargetChunk>({
    async write({ data, position }) {
      // The index is held back, to be written below.
      const kept = moov.position > 0 ? data.subarray(0, Math.max(0, moov.position - position)) : data;
      if (kept.length > 0) await write(position, kept);
    },
  });
  const output = new Output({
    format,
    target: new StreamTarget(stream, { chunked: true, chunkSize: WRITE_BYTES }),
  });
  const picture = new EncodedVideoPacketSource(codec);
  output.addVideoTrack(picture, {
    transformationMatrix: await first.video.getTransformationMatrix(),
    // It sets the track's ticks a second. With the source's own, no frame's time is rounded.
    frameRate: await first.video.getTimeResolution(),
  });
  const sound = soundCodec ? new EncodedAudioPacketSource(soundCodec) : null;
  if (sound) output.addAudioTrack(sound);
  output.setMetadataTags(tagsFor(cut.time, first));
  await output.start();

  const pictureConfig = { decoderConfig: (await first.video.getDecoderConfig()) ?? undefined };
  const soundConfig = { decoderConfig: (await first.audio?.getDecoderConfig()) ?? undefined };
  const sounds = audioPackets(chapters, cut);
  let next = await sounds.next();
  for await (const packet of videoPackets(chapters, cut)) {
    await picture.add(packet, pictureConfig);
    for (
      ;
      !next.done && next.value.timestamp < packet.timestamp + packet.duration;
      next = await sounds.next()
    )
      await sound?.add(next.value, soundConfig);
    onProgress(packet.timestamp);
  }
  await output.finalize();

  // mediabunny describes the picture afresh, which loses its crop, Dolby Vision, HDR levels and rarer colour tags.
  await write(moov.position, await withSampleEntry(moov.data, await sampleEntryOf(first.file)));
  return format.fileExtension;
}
