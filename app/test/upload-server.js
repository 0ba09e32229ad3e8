/** A stand-in for the server's side of uploads: the clips routes, and tus behind `XMLHttpRequest`. */
export function createUploadServer() {
  const clips = new Map();
  const uploads = new Map();
  const server = { clips, uploads, patches: [], links: 0, refuse: () => false };

  const link = (name, size) => {
    if (!uploads.has(name)) uploads.set(name, { size, chunks: [], offset: 0 });
    return `http://localhost/${name}?link=${++server.links}`;
  };

  server.api = {
    known: async () => ({ items: [] }),
    async create(clip) {
      if (!clips.has(clip.id))
        clips.set(clip.id, { ...clip, state: 'uploading', original: 'awaited', wanted: false });
      return { ...clips.get(clip.id), uploadUrl: link(clip.id, clip.sizeBytes) };
    },
    startCopy: async ({ id, sizeBytes }) => ({ uploadUrl: link(`${id}_copy`, sizeBytes) }),
    setChecksum: async ({ id, sha256 }) => Object.assign(clips.get(id), { sha256 }),
    status: async ({ ids }) => ({ items: ids.map((id) => ({ ...clips.get(id) })) }),
  };

  /** Gives the reply's status. */
  function receive(name, body) {
    const [id, copy] = name.split('_');
    const [clip, upload] = [clips.get(id), uploads.get(name)];
    const patch = {
      file: clip.fileName,
      part: copy ?? 'original',
      offset: upload.offset,
      bytes: body.length,
    };
    if (server.refuse(patch)) return 403;
    server.patches.push(patch);
    upload.chunks.push(Buffer.from(body));
    upload.offset += body.length;
    if (upload.offset === upload.size) {
      Object.assign(
        clip,
        copy ? { state: 'published' } : { original: 'checking', hadChecksum: Boolean(clip.sha256) },
      );
    }
    return 204;
  }

  server.XMLHttpRequest = class {
    upload = {};
    open(method, url) {
      Object.assign(this, { method, name: new URL(url).pathname.slice(1) });
    }
    setRequestHeader() {}
    getResponseHeader(header) {
      return String(uploads.get(this.name)[header === 'Upload-Offset' ? 'offset' : 'size']);
    }
    send(body) {
      this.timer = setTimeout(() => {
        this.status = this.method === 'HEAD' ? 200 : receive(this.name, body);
        this.onload();
      }, 1);
    }
    abort() {
      clearTimeout(this.timer);
    }
  };
  return server;
}
