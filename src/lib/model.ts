import { z } from 'zod/v3';

import { ANIMATION_IDS } from '@/constants/animations';
import { CATEGORIES } from '@/constants/categories';
import { MAX_NAME_LENGTH, MAX_REMINDER_DAYS, WIDGET_SLOT_COUNT } from '@/constants/limits';
import { THEME_IDS } from '@/constants/themes';
import { DEFAULT_TRACKER_COLOR } from '@/constants/tracker-colors';
import { DEFAULT_TRACKER_ICON } from '@/constants/tracker-icons';

import { formatNumber } from './text';

/** Milliseconds since 1970-01-01T00:00Z. */
export type Timestamp = number;

const timestampSchema = z.number().int();
/** A local calendar date, `YYYY-MM-DD`. */
const isoDateSchema = z.string().date();

const REMINDER_DAYS_MESSAGE = `Choose from 1 to ${formatNumber(MAX_REMINDER_DAYS)} days`;

/** Field rules for forms, store actions and stored values. The messages are shown in forms. */
export const trackerSchema = z.object({
  id: z.string().min(1),
  name: z
    .string()
    .trim()
    .min(1, 'Give this tracker a name')
    .max(MAX_NAME_LENGTH, `Keep the name to ${MAX_NAME_LENGTH} characters`),
  icon: z.string().min(1),
  color: z.string().regex(/^#[0-9a-f]{6}$/i),
  category: z.enum(CATEGORIES),
  templateId: z.string().nullable(),
  archived: z.boolean(),
  sortIndex: z.number().int(),
  reminderMode: z.enum(['off', 'afterDays', 'repeatDays']),
  reminderDays: z
    .number({ message: REMINDER_DAYS_MESSAGE })
    .int(REMINDER_DAYS_MESSAGE)
    .min(1, REMINDER_DAYS_MESSAGE)
    .max(MAX_REMINDER_DAYS, REMINDER_DAYS_MESSAGE)
    .nullable(),
  reminderTime: z
    .string()
    .regex(/^([01]\d|2[0-3]):[0-5]\d$/)
    .nullable(),
  reminderStartDate: isoDateSchema.nullable(),
  notificationId: z.string().nullable(),
  snoozedUntil: isoDateSchema.nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export type Tracker = z.infer<typeof trackerSchema>;
export type ReminderMode = Tracker['reminderMode'];

export interface Entry {
  id: string;
  trackerId: string;
  occurredAt: Timestamp;
  note: string | null;
  createdAt: Timestamp;
}

export const settingsSchema = z.object({
  appearance: z.enum(['system', 'light', 'dark']),
  themeId: z.enum(THEME_IDS),
  animationEnabled: z.boolean(),
  animationId: z.enum(ANIMATION_IDS),
  sortMode: z.enum(['overdue', 'daysSince', 'name', 'manual']),
  isHoldHintDismissed: z.boolean(),
  /** Tracker id per widget slot; `null` takes the next tracker in Home's order. */
  widgetSlots: z.array(z.string().nullable()).length(WIDGET_SLOT_COUNT),
  /** Unreadable storage keys that the user chose to continue without. */
  ignoredKeys: z.array(z.string()),
});

export type Settings = z.infer<typeof settingsSchema>;
export type AppearanceSetting = Settings['appearance'];
export type SortMode = Settings['sortMode'];

export const DEFAULT_SETTINGS: Settings = {
  appearance: 'system',
  themeId: 'ocean',
  animationEnabled: true,
  animationId: 'ripple',
  sortMode: 'overdue',
  isHoldHintDismissed: false,
  widgetSlots: Array<null>(WIDGET_SLOT_COUNT).fill(null),
  ignoredKeys: [],
};

export const cachedEntitlementSchema = z.object({
  isPremium: z.boolean(),
  source: z.enum(['monthly', 'yearly', 'lifetime', 'family', 'none']),
  expiresAt: timestampSchema.nullable(),
  checkedAt: timestampSchema,
});

export type CachedEntitlement = z.infer<typeof cachedEntitlementSchema>;
export type Entitlement = Omit<CachedEntitlement, 'checkedAt'>;

/** Returns a complete tracker: `fields` over the defaults of a blank one. */
export function buildTracker(
  fields: Pick<Tracker, 'id' | 'name' | 'createdAt'> & Partial<Tracker>,
): Tracker {
  return {
    icon: DEFAULT_TRACKER_ICON,
    color: DEFAULT_TRACKER_COLOR,
    category: 'other',
    templateId: null,
    archived: false,
    sortIndex: 0,
    reminderMode: 'off',
    reminderDays: null,
    reminderTime: null,
    reminderStartDate: null,
    notificationId: null,
    snoozedUntil: null,
    updatedAt: fields.createdAt,
    ...fields,
  };
}
