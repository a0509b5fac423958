import type { ReactElement } from 'react';

import { AddToCrawlButton } from '@/components/crawls/add-to-crawl-button';
import { FavouriteButton } from '@/components/saved/favourite-button';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { useRuntime } from '@/hooks/use-runtime';
import type { Place } from '@/lib/points/place';

export function PointActions({ place }: { place: Place }): ReactElement {
  const { notices, services } = useRuntime();

  const navigate = (): Promise<void> =>
    services.links
      .openMaps(place)
      .catch(() => notices.toast('No maps app on this phone could open the place.'));

  return (
    <>
      <ButtonRow>
        <FavouriteButton place={place} />
        <AddToCrawlButton place={place} />
      </ButtonRow>
      <Button label="Navigate" icon="navigation-variant" onPress={navigate} />
    </>
  );
}
