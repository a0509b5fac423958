import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { Text } from '@/components/ui/text';
import { useRuntime } from '@/hooks/use-runtime';

/** Says, once a launch, why the traveller's own data can't be opened. */
export function StorageFaultDialog(): ReactElement | null {
  const fault = useStore(useRuntime().notices, (state) => state.storageFault);
  const [seen, setSeen] = useState(false);
  if (fault === null || seen) return null;

  const close = (): void => setSeen(true);
  return (
    <Dialog
      title="Saved data can’t be opened"
      onClose={close}
      buttons={[<Button key="ok" label="OK" onPress={close} />]}
    >
      <Text>{fault}</Text>
      <Text>The map, Nearest and pub alerts still work.</Text>
    </Dialog>
  );
}
