import { EncodedPacketSink, type EncodedPacket, type InputVideoTrack } from 'mediabunny';
import { COPY_BIT_RATE, FIRST_LOOK_MAX_FPS } from '../uploads/index.ts';
import type { Shown } from './shown.ts';

/** HEVC's unit types for a keyframe that continues the stream, and for one that starts it afresh. */
const [CLEAN_RANDOM_ACCESS, BROKEN_LINK] = [21, 18];
const ROUNDING_S = 0.001;

/** Once the frames between are gone, a decoder would put keyframes that continue the stream in the wrong order. */
function standingAlone(packet: Uint8Array, description: AllowSharedBufferSource): Uint8Array {
  const config = ArrayBuffer.isView(description)
    ? new Uint8Array(description.buffer, description.byteOffset)
    : new Uint8Array(description);
  const lengthBytes = ((config[21] ?? 3) & 3) + 1;
  const data = packet.slice();
  for (let at = lengthBytes; at < data.length;) {
    const header = data[at] ?? 0;
    if (header >> 1 === CLEAN_RANDOM_ACCESS) data[at] = (BROKEN_LINK << 1) | (header & 1);
    at += lengthBytes + data.subarray(at - lengthBytes, at).reduce((length, byte) => length * 256 + byte, 0);
  }
  return data;
}

/** Keyframes spread over the span, in no more bytes than a small copy would take, or else the first alone. */
async function chooseKeyframes(
  sink: EncodedPacketSink,
  { startS, endS }: Shown['spans'][number],
): Promise<EncodedPacket[]> {
  const keys: EncodedPacket[] = [];
  let key = await sink.getKeyPacket(startS + ROUNDING_S, { metadataOnly: true });
  if (!key || key.timestamp < startS - ROUNDING_S) throw new Error('The clip does not open on a keyframe');
  for (
    ;
    key && key.timestamp < endS - ROUNDING_S;
    key = await sink.getNextKeyPacket(key, { metadataOnly: true })
  )
    keys.push(key);
  const meanBits = (8 * keys.reduce((sum, { byteLength }) => sum + byteLength, 0)) / keys.length;
  const perSecond = Math.min(FIRST_LOOK_MAX_FPS, COPY_BIT_RATE / meanBits);
  const count = Math.max(1, Math.min(keys.length, Math.floor(perSecond * (endS - startS))));
  return Array.from({ length: count }, (_, n) => keys[Math.floor((n * keys.length) / count)] ?? []).flat();
}

/**
 * A first look at a clip that the device cannot decode: some of its keyframes as they are stored, timed from 0, each
 * held until the next. Rejects a clip whose keyframes would show what its edits leave out.
 */
export async function* firstLookPackets(
  track: InputVideoTrack,
  [span, ...others]: Shown['spans'],
): AsyncGenerator<EncodedPacket> {
  if (!span || others.length > 0) throw new Error('Only the server can follow this file’s edits');
  const sink = new EncodedPacketSink(track);
  const keys = await chooseKeyframes(sink, span);
  const hevc = (await track.getCodec()) === 'hevc' && (await track.getDecoderConfig())?.description;
  for (const [n, { timestamp }] of keys.entries()) {
    const packet = await sink.getKeyPacket(timestamp);
    if (!packet) throw new Error('A keyframe is missing');
    yield packet.clone({
      data: hevc ? standingAlone(packet.data, hevc) : packet.data,
      timestamp: Math.max(0, timestamp - span.startS),
      duration: (keys[n + 1]?.timestamp ?? span.endS) - timestamp,
    });
  }
}
