import type { ComponentType } from 'react';

import type { LocaleSettings } from '@/lib/date-formats';
import type { AppearanceSetting, Timestamp } from '@/lib/model';

import type { Billing } from './billing';
import type { Connectivity } from './connectivity';
import type { DatePickerProps } from './date-picker';
import type { Files } from './files';
import type { Reminders } from './reminders';
import type { KeyValueStorage } from './storage';
import type { Unsubscribe } from './subscription';
import type { Widgets } from './widgets';

export interface Clock {
  now(): Timestamp;
  /** True if the phone's zone has changed since the engine started. Hermes keeps the old one. */
  isTimeZoneStale(): boolean;
}

export interface Lifecycle {
  onForeground(listener: () => void): Unsubscribe;
  onBackground(listener: () => void): Unsubscribe;
  hideSplash(): void;
  /** Restarts the JavaScript engine. */
  reloadApp(): Promise<void>;
}

export interface Appearance {
  /** Overrides the color scheme of native views, such as pickers and the keyboard. */
  setOverride(appearance: AppearanceSetting): void;
  /** Sets the color of the native root view, which shows during transitions. */
  setRootColor(color: string): void;
}

export interface Haptics {
  playSuccess(): void;
  playSelection(): void;
}

/** Everything that the app needs from the phone. An entry point supplies the implementations. */
export interface Services {
  appearance: Appearance;
  billing: Billing;
  clock: Clock;
  connectivity: Connectivity;
  DatePicker: ComponentType<DatePickerProps>;
  files: Files;
  generateId(): string;
  getLocaleSettings(): LocaleSettings;
  haptics: Haptics;
  lifecycle: Lifecycle;
  reminders: Reminders;
  storage: KeyValueStorage;
  widgets: Widgets;
}
