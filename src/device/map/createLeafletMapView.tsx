import { type ComponentType, type ReactNode, type RefObject, useEffect, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';

import pageHtml from './pageHtml.generated.json';
import type { MapState, MapViewProps, PageHostHandle, PageHostProps, PageMessage } from './types';

function useSentPart(
  hostRef: RefObject<PageHostHandle | null>,
  pageLoadCount: number,
  name: keyof MapState,
  value: unknown,
): void {
  const message = useMemo(() => JSON.stringify({ name, value }), [name, value]);
  useEffect(() => {
    if (pageLoadCount > 0) hostRef.current?.postMessage(message);
  }, [hostRef, message, pageLoadCount]);
}

/** Returns a MapView that runs the Leaflet page inside PageHost. */
export function createLeafletMapView(PageHost: ComponentType<PageHostProps>): ComponentType<MapViewProps> {
  return function LeafletMapView(props: MapViewProps): ReactNode {
    const hostRef = useRef<PageHostHandle>(null);
    // The page can load again after the system has ended its process, and then needs every part again.
    const [pageLoadCount, setPageLoadCount] = useState(0);

    useSentPart(hostRef, pageLoadCount, 'viewpoint', props.viewpoint);
    useSentPart(hostRef, pageLoadCount, 'tiles', props.tiles);
    useSentPart(hostRef, pageLoadCount, 'lines', props.lines);
    useSentPart(hostRef, pageLoadCount, 'markers', props.markers);
    useSentPart(hostRef, pageLoadCount, 'vehicles', props.vehicles);
    useSentPart(hostRef, pageLoadCount, 'cursor', props.cursor);

    function handleMessage(text: string): void {
      const message = JSON.parse(text) as PageMessage;
      if (message.type === 'ready') setPageLoadCount((count) => count + 1);
      if (message.type === 'pickPosition') props.onPickPosition?.(message.position);
      if (message.type === 'pressMarker') props.onPressMarker?.(message.id);
      if (message.type === 'pressStops') props.onPressStops?.(message.ids);
      if (message.type === 'tileAvailability') props.onTileAvailabilityChange?.(message.isAvailable);
    }

    return (
      <View className="flex-1 bg-panel">
        <PageHost ref={hostRef} html={pageHtml} title={props.accessibilityLabel} onMessage={handleMessage} />
      </View>
    );
  };
}
