import type { ReactNode } from 'react';
import { Pressable, Text, View } from 'react-native';

import type { MapViewProps } from '@/device/map/types';

/** A map without a web view or tiles: one button for each marker and vehicle. */
export function PlainMarkerMapView(props: MapViewProps): ReactNode {
  const { accessibilityLabel, markers = [], vehicles = [], onPressMarker, onPressStops } = props;

  function pressMarker(id: string): void {
    if (markers.some((marker) => marker.id === id && marker.kind === 'caseStop')) onPressStops?.([id]);
    else onPressMarker?.(id);
  }

  return (
    <View aria-label={accessibilityLabel}>
      {[...markers, ...vehicles].map(({ id, label }, index) => (
        <Pressable key={id ?? index} role="button" onPress={() => id !== undefined && pressMarker(id)}>
          <Text>{label}</Text>
        </Pressable>
      ))}
    </View>
  );
}
