// What the app needs from a phone. `index.ts` hands in the real ones; the preview and the tests
// hand in stand-ins. The shapes stay close to the libraries', so that the rules stay in the app.
import type { WeatherAlert } from "@fairlead/core/api/alerts";
import type { LatLon } from "@fairlead/core/geo";
import { createContext, use, type ComponentType, type Ref } from "react";
import type { View } from "react-native";

export interface Services {
  config: Config;
  fetch: Fetch;
  openDatabase(): Promise<Sql>;
  gps: Gps;
  compass: CompassSensor;
  links: Links;
  handset: Handset;
  camera: Camera;
  photos: Photos;
  share: ShareSheet;
  MapView: ComponentType<MapViewProps>;
  /** Null where there is no push vendor, as in production. */
  push: PushGateway | null;
}

interface Config {
  apiUrl: string;
  dispatchPhone: string;
  dispatchSms: string;
}

export type Fetch = (
  url: string,
  options: { signal: AbortSignal },
) => Promise<{ ok: boolean; status: number; json(): Promise<unknown> }>;

export type SqlValue = string | number | null;

export interface Sql {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, values: SqlValue[]): Promise<{ lastInsertRowId: number }>;
  getAllAsync(sql: string, values: SqlValue[]): Promise<unknown[]>;
  withTransactionAsync(work: () => Promise<void>): Promise<void>;
}

export interface Subscription {
  remove(): void;
}

export interface GpsPermission {
  status: "granted" | "denied" | "undetermined";
  canAskAgain: boolean;
  ios?: { accuracy: "full" | "reduced" };
  android?: { accuracy: "fine" | "coarse" | "none" };
}

export interface GpsReading {
  timestamp: number;
  coords: {
    latitude: number;
    longitude: number;
    accuracy: number | null;
    speed: number | null;
    /** Course over ground, whatever the name says. */
    heading: number | null;
  };
}

export interface Gps {
  isSwitchedOn(): Promise<boolean>;
  readPermission(): Promise<GpsPermission>;
  requestPermission(): Promise<GpsPermission>;
  watch(
    onReading: (reading: GpsReading) => void,
    onError: (reason: string) => void,
  ): Promise<Subscription>;
}

export interface CompassReading {
  magHeading: number;
  trueHeading: number;
  /** From 0, unusable, to 3, within 20°. */
  accuracy: number;
}

export interface CompassSensor {
  isPresent(): Promise<boolean>;
  watchHeading(onReading: (reading: CompassReading) => void): Promise<Subscription>;
  /** The magnetic field in microteslas. */
  watchField(onField: (field: { x: number; y: number; z: number }) => void): Subscription;
}

interface Links {
  openURL(url: string): Promise<unknown>;
  openSettings(): Promise<void>;
}

export interface HandsetTraits {
  isTabletSized: boolean;
  /** On iOS only: "iPhone17,1". */
  modelId: string | null;
  /** On Android only; iOS always says false. */
  hasTelephonyFeature: boolean;
}

export interface Handset {
  readTraits(): Promise<HandsetTraits>;
  uses24HourClock(): boolean;
  copyText(text: string): Promise<unknown>;
  buzz(): Promise<void>;
  setKeepAwake(isOn: boolean): Promise<void>;
  /** For what the system draws: the keyboard, share sheets and prompts. */
  setColorScheme(scheme: "light" | "dark"): void;
}

export interface Picture {
  uri: string;
  width: number;
  height: number;
}

export interface Shutter {
  takePicture(): Promise<Picture>;
}

export interface ViewfinderProps {
  ref: Ref<Shutter>;
  onReady(): void;
  onError(reason: string): void;
}

export interface Camera {
  readPermission(): Promise<{ granted: boolean }>;
  requestPermission(): Promise<{ granted: boolean }>;
  Viewfinder: ComponentType<ViewfinderProps>;
}

export interface Photos {
  /** Draws a view to a temporary JPEG and gives its URI. */
  snapshot(view: View): Promise<string>;
  /** Copies a temporary picture to where it lasts, and gives the name to store. */
  keep(uri: string): Promise<string>;
  uriOf(name: string): string;
  remove(name: string): void;
}

export interface ShareSheet {
  photo(uri: string, text: string): Promise<unknown>;
  text(text: string): Promise<unknown>;
}

export interface MapMarker extends LatLon {
  id: string;
  kind: "base" | "pin" | "station";
  name: string;
  /** A figure drawn on the marker, to match a numbered list. */
  number?: number;
  isSelected?: boolean;
}

export interface MapFocus {
  center: LatLon;
  zoom: number;
}

export interface RadarOverlay {
  /** Full addresses holding {z}, {x} and {y}, one for each frame. */
  tileUrls: string[];
  shownIndex: number;
  opacity: number;
  tileSize: number;
  maxZoom: number;
}

/** The map draws the boat by itself, from the app's own fix. */
export interface MapViewProps {
  /** The map moves there each time that this is a new object. */
  focus: MapFocus;
  markers: MapMarker[];
  radar?: RadarOverlay;
  /** How much of the map's foot the controls cover. The attribution sits above them. */
  coveredBottom?: number;
  onMarkerPress?(id: string): void;
  onLongPress?(position: LatLon): void;
}

export interface PushGateway {
  register(): Promise<string>;
  onMessage(callback: (alert: WeatherAlert) => void): Subscription;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error("The app was rendered without its services.");
  return services;
}
