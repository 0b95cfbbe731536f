import type { ClockTime, Day } from '@overto/domain/time/days';
import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import type { Functions } from 'firebase/functions';
import type { ComponentType } from 'react';

export type Unsubscribe = () => void;

export type Permission = 'granted' | 'limited' | 'unasked' | 'denied' | 'unavailable';

export interface Permitted {
  permission(): Promise<Permission>;
  /** Shows the system's prompt. */
  requestPermission(): Promise<Permission>;
}

export interface Backend {
  auth: Auth;
  db: Firestore;
  functions: Functions;
}

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

/** A browser runs the app in several tabs over one store. A phone runs it once. */
export interface Instances {
  /** Runs a job while no other instance runs one under the same name. */
  exclusively<T>(name: string, job: () => Promise<T>): Promise<T>;
}

export interface Lifecycle {
  /** Reports the present state, then each change. */
  onConnection(listener: (isOnline: boolean) => void): Unsubscribe;
  onForeground(listener: () => void): Unsubscribe;
  /** The page is going away. Never fires on a phone. */
  onLeave(listener: () => void): Unsubscribe;
}

export interface DeviceLocale {
  /** A BCP 47 tag, such as en-GB. */
  tag: string;
  /** An ISO 3166 code, such as GB. */
  region: string;
  timeZone: string;
}

export interface DeviceContact {
  id: string;
  name: string;
  /** As the address book has them, not yet tidied. */
  addresses: { label: string; value: string }[];
}

export type Contacts =
  | (Permitted & { kind: 'book'; list(): Promise<DeviceContact[]> })
  | { kind: 'picker'; pick(): Promise<DeviceContact | null> };

export interface Listener extends Permitted {
  /** Reports the words heard so far, then the end. Calling the result stops listening. */
  listen(tag: string, on: { words(text: string): void; end(didFail: boolean): void }): Unsubscribe;
}

export interface Speaker {
  /** Calling the result stops speaking. */
  speak(text: string, tag: string): Unsubscribe;
}

export interface Notice {
  /** A later notice with the same id replaces this one. */
  id: string;
  title: string;
  body: string;
  /** The screen that a tap opens, such as `/tasks/abc`. */
  path: string;
}

export interface Notices extends Permitted {
  show(notice: Notice): Promise<void>;
  /** Also reports the tap that started the app. */
  onOpen(listener: (path: string) => void): Unsubscribe;
}

export interface Sharing {
  copy(text: string): Promise<void>;
  /** The system's share sheet, where there is one. */
  shareText: ((text: string) => Promise<void>) | null;
  /** Opens Messages with the text ready, where there is such an app. */
  composeText: ((phone: string, text: string) => Promise<void>) | null;
  saveJson(fileName: string, json: string): Promise<void>;
}

export interface Coordinates {
  latitude: number;
  longitude: number;
}

export interface Locator extends Permitted {
  position(): Promise<Coordinates>;
}

/** The system's own control for a day or a time, drawn in place as a field. */
export interface PickerProps<Value> {
  label: string;
  value: Value;
  onChange(value: Value): void;
  /** The value in words, for a system whose picker is a dialog behind a button. */
  text: string;
  look: { scheme: 'light' | 'dark'; text: string; accent: string; border: string; fill: string };
}

export interface PlaceMapProps {
  centre: Coordinates;
  places: (Coordinates & { name: string })[];
  look: { land: string; water: string; pin: string };
}

export interface Entitlements {
  status(): Promise<{ proUntil: number | null }>;
  /** Null while upgrades aren't on sale. */
  purchase: (() => Promise<void>) | null;
}

export interface PushService {
  register(): Promise<string>;
  onMessage(listener: (notice: Notice) => void): Unsubscribe;
}

/** All that the app needs from the outside. An entry point hands it to `<App>`. */
export interface Ports {
  now(): number;
  /** Where Hosting serves the app. Addresses under it open as links on a phone. */
  appUrl: string;
  /** Reports the screen that a phone's link asks for, and holds it while nobody listens. */
  onLink(listener: (path: string) => void): Unsubscribe;
  /** Loads and starts Firebase, once. The first screen never waits for it. */
  connect(): Promise<Backend>;
  storage: KeyValueStore;
  instances: Instances;
  lifecycle: Lifecycle;
  locale(): DeviceLocale;
  /** What a window of 600 dp or more may become: two panes on a foldable, a desk in a browser. */
  posture(): Promise<'phone' | 'foldable' | 'browser'>;
  /** Opens the system's settings for this app, where a page can. */
  openSettings: (() => Promise<void>) | null;
  contacts: Contacts | null;
  listener: Listener;
  speaker: Speaker;
  notices: Notices;
  sharing: Sharing;
  locator: Locator;
  entitlements: Entitlements;
  push: PushService | null;
  DayPicker: ComponentType<PickerProps<Day>>;
  TimePicker: ComponentType<PickerProps<ClockTime>>;
  PlaceMap: ComponentType<PlaceMapProps> | null;
}
