import { useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { Loading } from '@/components/ui/loading';
import { Notice } from '@/components/ui/notice';
import { useRuntime } from '@/hooks/use-runtime';
import type { Place } from '@/lib/points/place';
import { fetchReviews, type ReviewSource, type VenueReviews } from '@/lib/reviews/source';

import { ReviewList } from './review-list';

function NeedInternet({ onRetry }: { onRetry?(): void }): ReactElement {
  const action = onRetry && { label: 'Try again', onPress: onRetry };
  return <Notice icon="cloud-off-outline" text="Reviews need internet" action={action} />;
}

function LiveReviews({ source, reviewRef }: { source: ReviewSource; reviewRef: string }): ReactElement {
  const { clock } = useRuntime().services;
  const [answer, setAnswer] = useState<VenueReviews | 'awaited' | 'failed'>('awaited');

  useEffect(() => {
    if (answer === 'awaited')
      fetchReviews(source, clock, reviewRef).then(setAnswer, () => setAnswer('failed'));
  }, [answer, source, clock, reviewRef]);

  if (answer === 'awaited') return <Loading label="Fetching reviews" />;
  if (answer === 'failed') return <NeedInternet onRetry={() => setAnswer('awaited')} />;
  return <ReviewList {...answer} />;
}

export function Reviews({ place: { reviewRef } }: { place: Place }): ReactElement {
  const { services, status } = useRuntime();
  const offline = useStore(status, ({ connection }) => connection === 'none');

  if (!services.reviews) return <Notice icon="comment-off-outline" text="This build has no review service" />;
  if (offline) return <NeedInternet />;
  if (!reviewRef) return <ReviewList rating={null} reviews={[]} />;
  // The key keeps one venue's slow answer from showing under another.
  return <LiveReviews key={reviewRef} source={services.reviews} reviewRef={reviewRef} />;
}
