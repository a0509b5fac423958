import type { ReactElement } from 'react';

import { Reviews } from '@/components/reviews/reviews';
import { DetailRow } from '@/components/ui/detail-row';
import { Notice } from '@/components/ui/notice';
import { OriginNote } from '@/components/ui/origin-note';
import type { NearestGroup } from '@/constants/categories';
import { formatPosition } from '@/lib/format/distance';
import { formatDay, noonOf } from '@/lib/format/time';
import { REMOVED_LABEL, type Place } from '@/lib/points/place';

import { NextNearest } from './next-nearest';
import { SightingCard } from './sighting-card';

export function PointDetails({ place, group }: { place: Place; group?: NearestGroup }): ReactElement {
  return (
    <>
      <SightingCard place={place} />
      <OriginNote />
      {place.removed && <Notice light="amber" text={`This place is ${REMOVED_LABEL}. It may have closed.`} />}
      {group && <NextNearest group={group} shownId={place.id} />}
      {place.openingNotes ? <DetailRow label="Opening" value={place.openingNotes} /> : null}
      <DetailRow label="Coordinates" value={formatPosition(place)} />
      {place.sourceUpdated ? (
        <DetailRow label="Source date" value={formatDay(noonOf(place.sourceUpdated))} />
      ) : null}
      <Reviews place={place} />
    </>
  );
}
