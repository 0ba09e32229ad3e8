import { Directory, File, Paths } from 'expo-file-system';

export type Bytes = Uint8Array<ArrayBuffer>;

const folder = (): Directory => new Directory(Paths.document, 'waiting-frames');
const fileOf = (id: string): File => new File(folder(), `${id}.jpg`);

/** The pictures that go with writes in the outbox, by the write's id. */
export const outboxFiles = {
  async keep(id: string, bytes: Bytes): Promise<void> {
    folder().create({ intermediates: true, idempotent: true });
    await fileOf(id).write(bytes);
  },
  read: async (id: string): Promise<Bytes | null> => (fileOf(id).exists ? await fileOf(id).bytes() : null),
  drop: (id: string): Promise<void> => Promise.resolve(void (fileOf(id).exists && fileOf(id).delete())),
  dropAll: (): Promise<void> => Promise.resolve(void (folder().exists && folder().delete())),
};
