import type { HttpGet } from '@/lib/net/http';
import type { ReviewSource } from '@/lib/reviews/source';

export function createHttpReviewSource(_get: HttpGet, _url: string): ReviewSource {
  return { get: () => Promise.reject(new Error('Unreachable')) };
}
