import { createHttpReviewSource } from '@/adapters/http-reviews';
import { createHttpWeatherSource } from '@/adapters/http-weather';
import type { HttpGet } from '@/lib/net/http';
import type { Services } from '@/lib/services';

/** The app's real HTTP code, pointed at the stand-in services. */
export function standInEndpoints(
  httpGet: HttpGet,
  servicesUrl: string,
): Pick<Services, 'httpGet' | 'pointsUrl' | 'probeUrl' | 'weather' | 'reviews'> {
  return {
    httpGet,
    pointsUrl: `${servicesUrl}/pois`,
    probeUrl: `${servicesUrl}/dns-query`,
    weather: createHttpWeatherSource(httpGet, `${servicesUrl}/weather`),
    reviews: createHttpReviewSource(httpGet, `${servicesUrl}/reviews`),
  };
}
