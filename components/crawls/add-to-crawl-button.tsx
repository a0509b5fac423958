import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { NameDialog } from '@/components/ui/name-dialog';
import { useRuntime } from '@/hooks/use-runtime';
import { hasStop } from '@/lib/crawls/crawl';
import type { Place } from '@/lib/points/place';

import { CrawlRow } from './crawl-row';

export function AddToCrawlButton({ place }: { place: Place }): ReactElement {
  const { crawls } = useRuntime();
  const all = useStore(crawls, (state) => state.items) ?? [];
  const [step, setStep] = useState<'choosing' | 'naming' | null>(null);
  const close = (): void => setStep(null);

  function choose(id: string): void {
    close();
    void crawls.addStop(place, id);
  }

  return (
    <>
      <Button
        label="Add to crawl"
        icon="playlist-plus"
        variant="outlined"
        onPress={() => (all.length > 1 ? setStep('choosing') : crawls.addStop(place))}
      />
      {step === 'choosing' && (
        <Dialog
          title="Add to which crawl?"
          onClose={close}
          buttons={[
            <Button key="cancel" label="Cancel" variant="outlined" onPress={close} />,
            <Button key="new" label="New crawl" onPress={() => setStep('naming')} />,
          ]}
        >
          {all.map((crawl) => (
            <CrawlRow
              key={crawl.id}
              crawl={crawl}
              icon={hasStop(crawl, place) ? 'check' : 'plus'}
              onPress={() => choose(crawl.id)}
            />
          ))}
        </Dialog>
      )}
      {step === 'naming' && (
        <NameDialog title="New crawl" onSave={(name) => crawls.create(name, place)} onClose={close} />
      )}
    </>
  );
}
