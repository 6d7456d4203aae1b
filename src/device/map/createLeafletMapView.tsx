import { type ComponentType, type ReactNode, useEffect, useRef } from 'react';
import { View } from 'react-native';

import pageHtml from './pageHtml.generated.json';
import type { MapViewProps, PageHostHandle, PageHostProps, PageMessage } from './types';

/** Returns a MapView that runs the Leaflet page inside PageHost. */
export function createLeafletMapView(PageHost: ComponentType<PageHostProps>): ComponentType<MapViewProps> {
  return function LeafletMapView(props: MapViewProps): ReactNode {
    const { accessibilityLabel, onPickPosition, onTileAvailabilityChange, ...state } = props;
    const hostRef = useRef<PageHostHandle>(null);
    const stateMessage = JSON.stringify(state);

    useEffect(() => hostRef.current?.postMessage(stateMessage), [stateMessage]);

    function handleMessage(text: string): void {
      const message = JSON.parse(text) as PageMessage;
      if (message.type === 'ready') hostRef.current?.postMessage(stateMessage);
      if (message.type === 'pickPosition') onPickPosition?.(message.position);
      if (message.type === 'tileAvailability') onTileAvailabilityChange?.(message.isAvailable);
    }

    return (
      <View className="flex-1 bg-panel">
        <PageHost ref={hostRef} html={pageHtml} title={accessibilityLabel} onMessage={handleMessage} />
      </View>
    );
  };
}
