import type { IncomingMessage } from 'node:http';
import { isIPv6 } from 'node:net';

/** One IPv6 subscriber holds a whole /64, so that is what a limit counts. */
function subscriberOf(address: string): string {
  if (!isIPv6(address) || address.includes('.')) return address;
  const [head = [], tail = []] = address.split('::').map((half) => half.split(':'));
  const zeros = Array<string>(Math.max(0, 8 - head.length - tail.length)).fill('0');
  return [...head, ...zeros, ...tail].slice(0, 4).join(':');
}

/**
 * Google's front end appends the address that it saw to X-Forwarded-For. Anything before that came
 * from the client, and is what Express's `request.ip` would give.
 */
export function clientAddress(request: Pick<IncomingMessage, 'headers' | 'socket'>): string {
  const forwarded = String(request.headers['x-forwarded-for'] ?? '').split(',');
  return subscriberOf(forwarded.at(-1)?.trim() || request.socket.remoteAddress || 'unknown');
}
