// WebKitGTK, driven over WebDriver. It is the engine of every browser on an iPhone.
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { globSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';

const PATIENCE_MS = 90_000;

/** Tries until `attempt` gives something without throwing. */
export async function eventually<Result>(
  what: string,
  attempt: () => Promise<Result | null | undefined | false>,
): Promise<Result> {
  let cause: unknown;
  for (const end = Date.now() + PATIENCE_MS; Date.now() < end; await sleep(250)) {
    const result = await attempt().catch((error: unknown) => void (cause = error));
    if (result) return result;
  }
  throw new Error(`WebKit gave up waiting for ${what}`, { cause });
}

async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

export interface Browser extends AsyncDisposable {
  downloads: string;
  open(url: string): Promise<unknown>;
  /** These wait for the element, which is named by XPath. */
  click(xpath: string): Promise<unknown>;
  type(xpath: string, text: string): Promise<unknown>;
  evaluate<Result>(expression: string): Promise<Result>;
  /** Accepts the browser's own Save dialog if it is up. WebDriver cannot reach it. */
  acceptSave(): Promise<unknown>;
}

/** Needs a display. `home` is an empty folder, for the browser's files. */
export async function startWebKit(home: string): Promise<Browser> {
  const [binary] = globSync('/usr/lib/*/webkit2gtk-4.*/MiniBrowser');
  if (!binary) throw new Error('WebKit is missing. Install the packages that .ci/run lists');
  const [port, downloads] = [await freePort(), path.join(home, 'Downloads')];
  await mkdir(downloads);
  await writeFile(path.join(home, 'user-dirs.dirs'), `XDG_DOWNLOAD_DIR="${downloads}"\n`);
  const env = {
    ...process.env,
    HOME: home,
    XDG_CONFIG_HOME: home,
    LANG: 'C.UTF-8',
    LANGUAGE: 'en_US',
    NO_AT_BRIDGE: '1',
  };
  // A group of its own, so that the browser's processes end with it.
  const driver = spawn('WebKitWebDriver', [`--port=${port}`], {
    env,
    cwd: downloads,
    stdio: 'ignore',
    detached: true,
  });
  const stop = (): void => void (driver.pid && process.kill(-driver.pid, 'SIGKILL'));

  async function post<Result>(route: string, body: object): Promise<Result> {
    const request = { method: 'POST', body: JSON.stringify(body), signal: AbortSignal.timeout(PATIENCE_MS) };
    const reply = await fetch(`http://127.0.0.1:${port}${route}`, request);
    const { value } = (await reply.json()) as { value: Result };
    if (!reply.ok) throw new Error(`${route}: ${JSON.stringify(value)}`);
    return value;
  }

  const capabilities = { alwaysMatch: { 'webkitgtk:browserOptions': { binary, args: ['--automation'] } } };
  const { sessionId } = await eventually('a session', () =>
    post<{ sessionId: string }>('/session', { capabilities }),
  ).catch((error: unknown) => {
    stop();
    throw error;
  });
  const ask = <Result>(route: string, body: object): Promise<Result> =>
    post(`/session/${sessionId}${route}`, body);
  const withElement = (xpath: string, action: string, body: object): Promise<boolean> =>
    eventually(xpath, async () => {
      const element = await ask<Record<string, string>>('/element', { using: 'xpath', value: xpath });
      await ask(`/element/${String(Object.values(element)[0])}/${action}`, body);
      return true;
    });
  return {
    downloads,
    open: (url) => ask('/url', { url }),
    click: (xpath) => withElement(xpath, 'click', {}),
    type: (xpath, text) => withElement(xpath, 'value', { text }),
    evaluate: (expression) => ask('/execute/sync', { script: `return ${expression}`, args: [] }),
    acceptSave: () =>
      promisify(execFile)('xdotool', [
        'search',
        '--onlyvisible',
        '--name',
        '^Save',
        'windowfocus',
        'key',
        'Return',
      ]),
    [Symbol.asyncDispose]: () => Promise.resolve(stop()),
  };
}
