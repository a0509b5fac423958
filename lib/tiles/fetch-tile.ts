import { HttpError, type HttpReply } from '@/lib/net/http';
import type { Services } from '@/lib/services';
import { DAY, MINUTE, SECOND } from '@/lib/time/clock';

import type { TileCache } from './cache';
import type { Tile } from './grid';
import { isWholeTile } from './image';
import type { TileSource } from './sources';

export interface Download {
  tile: Tile;
  source: TileSource;
  /** Of the copy that is already saved. */
  etag: string | null;
}

/** `absent`: the source has no such tile. `refused`: it answered with something else. `unstored`: the write failed. */
export type Outcome = 'saved' | 'absent' | 'refused' | 'unreachable' | 'unstored';

interface FetchResult {
  outcome: Outcome;
  /** Set when the source should be left alone for a while: the least wait that it asked for. */
  restMs?: number;
}

const LIMITS = { idleMs: 15 * SECOND, totalMs: MINUTE, maxBytes: 4e6 };

/** Whatever a source says, a traveller's data isn't spent on the same tile twice in a day. */
const SHORTEST_LIFE_MS = DAY;
const USUAL_LIFE_MS = 30 * DAY;

function urlOf({ tile: { z, x, y }, source: { url, subdomains } }: Download): string {
  const slots: Record<string, unknown> = { z, x, y, s: subdomains[(x + y) % subdomains.length] };
  return url.replace(/\{([szxy])\}/g, (_, slot: string) => String(slots[slot]));
}

function lifeOf({ headers }: HttpReply): number {
  const [, seconds] = /\bmax-age=(\d{1,10})/i.exec(headers.get('cache-control') ?? '') ?? [];
  return seconds ? Math.max(SHORTEST_LIFE_MS, Number(seconds) * SECOND) : USUAL_LIFE_MS;
}

function retryAfterMs({ headers }: HttpReply, now: number): number {
  const value = headers.get('retry-after') ?? '';
  return (/^\d+$/.test(value) ? Number(value) * SECOND : Date.parse(value) - now) || 0;
}

/** Fetches one tile into the cache. Never rejects. */
export async function fetchTile(
  { clock, httpGet, tiles }: Pick<Services, 'clock' | 'httpGet' | 'tiles'>,
  cache: TileCache,
  download: Download,
  signal: AbortSignal,
): Promise<FetchResult> {
  const { tile, source, etag } = download;
  const headers = {
    ...(tiles.userAgent && { 'User-Agent': tiles.userAgent }),
    ...(etag && { 'If-None-Match': etag }),
  };
  try {
    const reply = await httpGet(urlOf(download), { ...LIMITS, headers, signal });
    const { status, bytes } = reply;
    if (signal.aborted) return { outcome: 'unreachable' };
    if (status === 404 || status === 204 || bytes.length === source.placeholderBytes)
      return { outcome: 'absent' };
    if ([401, 403, 429].includes(status) || status >= 500)
      return { outcome: 'refused', restMs: retryAfterMs(reply, clock.now()) };

    const freshness = { fetchedAt: clock.now(), lifeMs: lifeOf(reply), etag: reply.headers.get('etag') };
    if (status === 304 && etag) await cache.renew(tile, { ...freshness, etag });
    else if (isWholeTile(bytes, source.tileSize)) await cache.save(tile, bytes, freshness);
    else return { outcome: 'refused' };
    return { outcome: 'saved' };
  } catch (error) {
    // Fetching what can't be stored only wastes the traveller's data.
    if (!(error instanceof HttpError)) return { outcome: 'unstored', restMs: 0 };
    return { outcome: error.failure === 'too-large' ? 'refused' : 'unreachable' };
  }
}
