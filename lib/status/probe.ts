import { getJson, type HttpGet } from '@/lib/net/http';
import { SECOND } from '@/lib/time/clock';

export const PROBE_INTERVAL_MS = 30 * SECOND;

/** Whether a DNS-over-HTTPS server answers within 3 s. A portal's page doesn't count, and the nonce defeats caches. */
export async function reachesInternet(get: HttpGet, dnsUrl: string): Promise<boolean> {
  try {
    const nonce = Math.random().toString(36).slice(2);
    const answer = await getJson(get, `${dnsUrl}?name=example.com&type=A&_=${nonce}`, {
      headers: { Accept: 'application/dns-json' },
      redirect: 'error',
      totalMs: 3 * SECOND,
    });
    return typeof (answer as { Status?: unknown } | null)?.Status === 'number';
  } catch {
    return false;
  }
}
