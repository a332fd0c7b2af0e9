import type { NavigatorScreenParams } from '@react-navigation/native';

/** The locked feature that opened the Paywall. */
export type PaywallReason = 'trackerLimit' | 'icon' | 'color' | 'theme' | 'animation' | 'settings';

export type TabParams = {
  Home: undefined;
  Calendar: undefined;
  Overview: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  AddTracker: undefined;
  /** Without `trackerId`, creates a tracker, from `templateId` if given. */
  EditTracker: { trackerId?: string; templateId?: string; name?: string };
  TrackerDetail: { trackerId: string };
  /** Without `entryId`, adds an entry, on the day number `day` if given. */
  EditEntry: { trackerId: string; entryId?: string; day?: number; shouldFocusNote?: boolean };
  /** Leads to `EditEntry` for a new entry on the day number `day`. */
  ChooseTracker: { day: number };
  ReorderTrackers: undefined;
  Settings: undefined;
  AnimationStyle: undefined;
  Import: undefined;
  WidgetSettings: undefined;
  Paywall: { reason: PaywallReason };
  About: undefined;
  Privacy: undefined;
  Terms: undefined;
  Licenses: undefined;
};
