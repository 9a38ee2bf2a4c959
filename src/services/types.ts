import type { ComponentType, ReactNode } from 'react';

import type { DatasetName } from '../datasets/types';
import type { Coordinates } from '../geo/types';
import type { MapCamera, MapOverlays, MapPadding } from '../graphics/map/types';
import type { BuildingLocation } from '../risk/building';

export type Unsubscribe = () => void;

export type LocationPermission =
  | { status: 'undetermined' }
  | { status: 'denied'; canAskAgain: boolean }
  | { status: 'granted'; isApproximate: boolean };

export interface LocationService {
  getPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  /** Whether the device's location switch is on, which is separate from the permission. */
  isEnabled(): Promise<boolean>;
  watchPosition(
    onFix: (fix: BuildingLocation) => void,
    onError: (error: Error) => void,
  ): Promise<Unsubscribe>;
  openSettings(): Promise<void>;
}

/** The contract that the tile map and the vector map share. */
export interface MapSurfaceProps {
  /** The map moves whenever this object's identity changes; gestures move it in between. */
  camera: MapCamera;
  overlays: MapOverlays;
  /** Heights of the cards that cover the map; `camera` is fitted to the area between them. */
  padding?: MapPadding;
  isInteractive: boolean;
  /** Reports the view after a gesture. The map stays in position when this camera is passed back. */
  onCameraChange?: (camera: MapCamera) => void;
  onLongPress?: (coordinates: Coordinates) => void;
  onTracePress?: (traceId: string) => void;
  onBuildingPress?: (buildingId: string) => void;
}

export interface TileMapProps extends MapSurfaceProps {
  onTilesLoaded: () => void;
}

export type AdPlacement = 'report';

export interface AdRequest {
  /** The user's consent to personalised ads. */
  isPersonalized: boolean;
  onFailed: () => void;
}

/** Receives neither a location nor a building. */
export interface AdSlot {
  show(placement: AdPlacement, request: AdRequest): ReactNode;
}

export interface NetworkService {
  /** Calls `listener` with the current state, then on each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  setItem(key: string, value: string): Promise<void>;
  /** Not atomic on iOS: after a failure, some of `entries` may have been written. */
  multiSet(entries: readonly (readonly [string, string])[]): Promise<void>;
  removeItem(key: string): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

/** Addresses files and directories by URI. A directory's URI ends with a slash. */
export interface FileService {
  documentDirectory: string;
  cacheDirectory: string;
  /** Appends path segments to `directoryUri`, escaping them as the platform requires. */
  joinPath(directoryUri: string, ...segments: string[]): string;
  exists(fileUri: string): Promise<boolean>;
  readBytes(fileUri: string): Promise<Uint8Array>;
  readText(fileUri: string): Promise<string>;
  /** Creates missing parent directories and replaces an existing file. */
  write(fileUri: string, content: string | Uint8Array): Promise<void>;
  /** Creates missing parent directories and replaces an existing file. */
  move(sourceUri: string, destinationUri: string): Promise<void>;
  /** Returns the names of the entries; a missing directory has none. */
  list(directoryUri: string): Promise<string[]>;
  /** Removes a file, or a directory with its content. A missing one is not an error. */
  remove(uri: string): Promise<void>;
}

export interface DatasetAssets {
  version: string;
  readCompressed(name: DatasetName): Promise<Uint8Array>;
}

export interface PdfRenderer {
  /** Prints `html` on A4 pages and returns the URI of a temporary file. */
  render(html: string): Promise<string>;
}

export interface SharingService {
  share(fileUri: string, options: { mimeType: string; title: string }): Promise<void>;
}

export interface PickedDocument {
  uri: string;
  sizeBytes: number;
}

export interface DocumentPicker {
  /** Resolves to a cached copy of the chosen file, or to null when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
}

export interface LayoutDirectionService {
  /** The direction of the running app; it changes only with a reload. */
  isRtl(): boolean;
  setRtl(isRtl: boolean): void;
  reloadApp(): Promise<void>;
}

/** What differs between a phone, the browser preview and a test. */
export interface Services {
  location: LocationService;
  /** Null without a Maps key or where the Google provider is unavailable. */
  TileMap: ComponentType<TileMapProps> | null;
  adSlot: AdSlot;
  network: NetworkService;
  keyValueStorage: KeyValueStorage;
  files: FileService;
  datasetAssets: DatasetAssets;
  pdfRenderer: PdfRenderer;
  sharing: SharingService;
  documentPicker: DocumentPicker;
  layoutDirection: LayoutDirectionService;
  getCurrentDate(): Date;
  createId(): string;
}
