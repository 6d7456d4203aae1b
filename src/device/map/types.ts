import type { Ref } from 'react';

import type { Settings } from '@/types/api';
import type { Position } from '@/types/position';

export interface MapMarker extends Position {
  kind: 'pin' | 'user';
  label?: string;
}

/** What the map shows. The view moves only when center or zoom changes. */
export interface MapState {
  center: Position;
  zoom: number;
  markers: MapMarker[];
  tiles?: Settings;
}

export interface MapViewProps extends MapState {
  accessibilityLabel: string;
  /** Called with the position that the user tapped or dragged the pin to. */
  onPickPosition?: (position: Position) => void;
  onTileAvailabilityChange?: (isAvailable: boolean) => void;
}

/** A message from the map page to the app. The app sends the page a MapState. */
export type PageMessage =
  { type: 'ready' } | { type: 'pickPosition'; position: Position } | { type: 'tileAvailability'; isAvailable: boolean };

export interface PageHostHandle {
  postMessage: (message: string) => void;
}

/** A view that shows html and passes messages to and from it. */
export interface PageHostProps {
  ref: Ref<PageHostHandle>;
  html: string;
  title: string;
  onMessage: (message: string) => void;
}
