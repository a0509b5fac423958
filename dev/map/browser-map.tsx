import { Component, createRef, type ComponentType, type ReactElement } from 'react';

import { COLOR } from '@/constants/tokens';
import type { MapSurfaceProps } from '@/lib/map/scene';
import type { Camera } from '@/lib/map/viewport';
import type { Fetch } from '@/lib/net/http';

import { createLeafletView, type LeafletView } from './leaflet-view';

/** Leaflet in place of the phone's map view, and the simulator's hold on it. */
export interface BrowserMap {
  Surface: ComponentType<MapSurfaceProps>;
  dragTo(camera: Camera): Promise<void>;
  drawn(): Promise<void>;
}

const FILL = { position: 'absolute', inset: 0, background: COLOR.unmapped } as const;

export function createBrowserMap(servicesUrl: string, fetch: Fetch): BrowserMap {
  let mounted = Promise.withResolvers<LeafletView>();

  class Surface extends Component<MapSurfaceProps> {
    private element = createRef<HTMLDivElement>();
    private view?: LeafletView;

    componentDidMount(): void {
      if (!this.element.current) return;
      this.view = createLeafletView(this.element.current, this.props, servicesUrl, fetch);
      this.view.show(this.props);
      mounted.resolve(this.view);
    }

    componentDidUpdate(): void {
      this.view?.show(this.props);
    }

    componentWillUnmount(): void {
      this.view?.remove();
      mounted = Promise.withResolvers();
    }

    render(): ReactElement {
      return (
        <div ref={this.element} role="application" aria-label="Map view" data-testid="map" style={FILL} />
      );
    }
  }

  return {
    Surface,
    dragTo: async (camera) => (await mounted.promise).dragTo(camera),
    drawn: async () => (await mounted.promise).drawn(),
  };
}
