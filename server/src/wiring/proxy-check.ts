import { BlockList, isIPv6 } from 'node:net';
import { MINUTE_MS } from '@surf/core/common';
import type { Middleware } from 'koa';
import type { Context } from '../features/context.ts';

const COMPLAIN_EVERY_MS = 10 * MINUTE_MS;

const internal = new BlockList();
for (const [network, bits] of [
  ['10.0.0.0', 8],
  ['127.0.0.0', 8],
  ['172.16.0.0', 12],
  ['192.168.0.0', 16],
  ['::1', 128],
  ['fc00::', 7],
] as const)
  internal.addSubnet(network, bits, isIPv6(network) ? 'ipv6' : 'ipv4');
const isInternal = (ip: string): boolean => internal.check(ip, isIPv6(ip) ? 'ipv6' : 'ipv4');

/** How a request contradicts the stated number of proxies. Clients can forge entries, so more than stated proves nothing alone. */
function contradiction(hops: number, forwardedFor: string, ip: string, production: boolean): string | null {
  const entries = forwardedFor ? forwardedFor.split(',').length : 0;
  if (entries < hops)
    return `a request passed ${entries} that add to X-Forwarded-For. Lower it, mend the proxy, or close the direct route`;
  if (isInternal(ip) && (entries > hops || production))
    return 'a request seems to come from a private address, probably a proxy, so its users share one limit. Raise it';
  return null;
}

/** Complains in the log when the traffic contradicts `SURF_PROXY_HOPS`, since the limits on clients then fail silently. */
export function proxyCheck({ settings, clock, log }: Context): Middleware {
  const hops = settings.SURF_PROXY_HOPS;
  let quietUntil = 0;
  return (http, next) => {
    const now = clock.now().getTime();
    const problem =
      now >= quietUntil &&
      contradiction(hops, http.get('X-Forwarded-For'), http.ip, settings.SURF_MODE === 'production');
    if (problem) {
      quietUntil = now + COMPLAIN_EVERY_MS;
      log.error(`SURF_PROXY_HOPS is ${hops}, but ${problem}.`);
    }
    return next();
  };
}
