import type { Ref } from 'react';

import type { ShownStatus } from '@/domain/vehicleStatus';
import type { Settings } from '@/types/api';
import type { Position } from '@/types/position';

export interface MapMarker extends Position {
  kind: 'pin' | 'user' | 'plant' | 'start' | 'caseStop' | 'otherStop' | 'gap';
  /** Makes the marker pressable. */
  id?: string;
  /** Drawn inside the marker, such as a stop's number. */
  text?: string;
  label?: string;
}

export interface MapVehicle extends Position {
  id: string;
  status: ShownStatus;
  headingDegrees?: number;
  label: string;
  accessibilityLabel: string;
  isSelected: boolean;
}

export interface MapLine {
  positions: Position[];
  isGap: boolean;
}

/** The map moves when this changes, and at no other time. Raise moveCount to return to the same view. */
export type MapViewpoint = { moveCount?: number } & (
  | { center: Position; zoom: number }
  /** paddingPixels is what covers the map at its top and bottom. */
  | { positions: Position[]; paddingPixels?: { top: number; bottom: number } }
);

/** What the map shows. Each part is sent to the page, and redrawn, only when it changes. Memoize the long ones. */
export interface MapState {
  viewpoint: MapViewpoint;
  tiles?: Settings;
  markers?: MapMarker[];
  /** Clustered where they would overlap. */
  vehicles?: MapVehicle[];
  lines?: MapLine[];
  /** The vehicle in a playback. */
  cursor?: Position;
}

export interface MapViewProps extends MapState {
  accessibilityLabel: string;
  /** Called with the position that the user tapped or dragged the pin to. */
  onPickPosition?: (position: Position) => void;
  /** Called with the id of a pin or a vehicle. */
  onPressMarker?: (id: string) => void;
  /** Case stops that would overlap share a mark. Called with the ids of all that the pressed mark stands for. */
  onPressStops?: (ids: string[]) => void;
  onTileAvailabilityChange?: (isAvailable: boolean) => void;
}

/** A message from the app to the map page. */
export type PartMessage = { [Name in keyof MapState]-?: { name: Name; value: MapState[Name] } }[keyof MapState];

/** A message from the map page to the app. */
export type PageMessage =
  | { type: 'ready' }
  | { type: 'pickPosition'; position: Position }
  | { type: 'pressMarker'; id: string }
  | { type: 'pressStops'; ids: string[] }
  | { type: 'tileAvailability'; isAvailable: boolean };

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
