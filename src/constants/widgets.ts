/** What a widget shows instead of a tracker. */
export interface WidgetNotice {
  title: string;
  message: string;
}

export const WIDGET_NOTICES = {
  noTracker: { title: 'No tracker yet', message: 'Open Awhile to add one' },
  emptySlot: { title: 'Empty slot', message: 'Edit this widget to pick another' },
  removedTracker: { title: 'Tracker removed', message: 'Edit this widget or add it again' },
} as const satisfies Record<string, WidgetNotice>;
