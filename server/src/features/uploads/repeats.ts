import type { IncomingMessage } from 'node:http';

/**
 * After a lost signal, iOS sends a whole request again from its old offset, which tus would refuse. This reads past
 * the bytes that the store has, and leaves the request as one that resumes at `heldBytes`. The checksum covers the join.
 */
export async function skipHeldBytes(
  request: IncomingMessage,
  heldBytes: number,
): Promise<'rest' | 'nothing new'> {
  const { headers } = request;
  const repeated = heldBytes - Number(headers['upload-offset']);
  const newBytes = Number(headers['content-length']) - repeated;
  // What is not a repeat is for tus to judge.
  if (!(Number.isInteger(newBytes) && repeated > 0 && repeated <= heldBytes)) return 'rest';
  if (newBytes <= 0) return 'nothing new';
  let left = repeated;
  try {
    for await (const chunk of request.iterator({ destroyOnReturn: false }) as AsyncIterable<Buffer>) {
      if (chunk.length > left) request.unshift(chunk.subarray(left));
      left -= chunk.length;
      if (left <= 0) break;
    }
  } catch {
    // The signal went again.
    return 'nothing new';
  }
  Object.assign(headers, { 'upload-offset': String(heldBytes), 'content-length': String(newBytes) });
  // tus reads both forms.
  request.rawHeaders = Object.entries(headers).flatMap(([name, value]) => [name, String(value)]);
  return 'rest';
}
