import { randomUUID } from 'node:crypto';
import { recordTries } from '../src/features/art/tries.ts';
import { buyClips, publishClip } from './actions.ts';
import type { Person, TestServer } from './server.ts';

/** Publishes a clip, and gives a function that makes people who have bought it and earned some tries. */
export async function artistsOf(
  server: TestServer,
  file?: string,
): Promise<{ clipId: string; artist(tries?: number): Promise<Person> }> {
  const clip = await publishClip(await server.person('Beach camera'), {
    id: randomUUID(),
    spotId: (await server.spot()).id,
    recordedStart: '2025-05-17T06:30:00+09:00',
    file,
  });
  return {
    clipId: clip.id,
    async artist(tries = 0) {
      const person = await server.person();
      await buyClips(person, clip);
      if (tries > 0)
        await recordTries(server.ctx, server.ctx.db, { userId: person.id, delta: tries, reason: 'cleanup' });
      return person;
    },
  };
}
