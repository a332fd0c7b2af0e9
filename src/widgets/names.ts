/** Each value is a widget's `name` in app.config.ts. Renaming one removes it from users' screens. */
export const WIDGET_NAMES = { single: 'TrackerWidget', medium: 'TrackerListWidget' } as const;
