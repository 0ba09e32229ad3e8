import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';

export interface SeenRequest {
  url: URL;
  headers: IncomingHttpHeaders;
  body: string;
}

export interface ServiceReply {
  status?: number;
  headers?: Record<string, string>;
  json?: unknown;
}

export interface LoopbackService {
  url: string;
  requests: SeenRequest[];
  close(): void;
}

/** Plays an outside JSON service on a free loopback port, and keeps what it was sent. */
export async function loopbackService(
  answer: (request: SeenRequest) => ServiceReply | Promise<ServiceReply>,
): Promise<LoopbackService> {
  const requests: SeenRequest[] = [];
  const server = createServer((incoming, response) => {
    void buffer(incoming).then(async (bytes) => {
      const body = String(incoming.headers['content-encoding'] === 'gzip' ? gunzipSync(bytes) : bytes);
      const request = { url: new URL(incoming.url ?? '', url), headers: incoming.headers, body };
      requests.push(request);
      const { status = 200, headers, json } = await answer(request);
      response
        .writeHead(status, { 'Content-Type': 'application/json', ...headers })
        .end(JSON.stringify(json));
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return { url, requests, close: () => server.close().closeAllConnections() };
}
