import { Component, type ReactElement, type ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { useRuntime } from '@/hooks/use-runtime';
import { errorMessage } from '@/lib/async/error-message';

function Crashed({ message, onRecover }: { message: string; onRecover(): void }): ReactElement {
  const { map } = useRuntime();

  function backToMap(): void {
    map.closeSheet();
    onRecover();
  }

  return (
    <Screen title="Sorry">
      <EmptyState
        icon="car-wrench"
        title="This screen broke down"
        hint="Pub alerts and track recording are still running, and nothing you saved is lost."
      >
        <Button label="Back to the map" size="main" icon="map" onPress={backToMap} />
        <Notice light="red" text={message} />
      </EmptyState>
    </Screen>
  );
}

/** Catches a screen that throws. The stores live outside React, so they carry on. */
export class CrashGuard extends Component<{ children: ReactNode }, { message: string | null }> {
  state = { message: null };

  static getDerivedStateFromError(error: unknown): { message: string } {
    return { message: errorMessage(error) };
  }

  render(): ReactNode {
    const { message } = this.state;
    if (message === null) return this.props.children;
    return <Crashed message={message} onRecover={() => this.setState({ message: null })} />;
  }
}
