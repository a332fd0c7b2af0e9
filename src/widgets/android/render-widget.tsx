import type { JSX } from 'react';
import type { WidgetInfo, WidgetRepresentation } from 'react-native-android-widget';

import { WIDGET_NOTICES } from '@/constants/widgets';
import { getDayNumber } from '@/lib/days';
import { createTheme, type Theme } from '@/lib/theme';
import { findWidgetTracker } from '@/lib/widgets/slots';
import type { WidgetData } from '@/lib/widgets/snapshot';

import { WIDGET_NAMES } from '../names';
import { MediumLayout, NoticeLayout, SmallLayout } from './layouts';
import { readChosenTrackerId } from './storage';

/** Renders one placed widget in light and dark, with counts as of the current time. */
export async function renderAndroidWidget(
  widgetInfo: WidgetInfo,
  { snapshot, slots, themeId }: WidgetData,
): Promise<WidgetRepresentation> {
  const chosenTrackerId = await readChosenTrackerId(widgetInfo.widgetId);
  const today = getDayNumber(Date.now());

  function renderLayout(theme: Theme): JSX.Element {
    if (widgetInfo.widgetName === WIDGET_NAMES.medium && snapshot.length > 0) {
      return <MediumLayout slots={slots} today={today} theme={theme} />;
    }
    const isChosen = chosenTrackerId !== null;
    const tracker = isChosen ? findWidgetTracker(snapshot, chosenTrackerId) : slots.find(Boolean);
    if (tracker)
      return <SmallLayout tracker={tracker} today={today} theme={theme} size={widgetInfo} />;
    const notice = isChosen ? WIDGET_NOTICES.removedTracker : WIDGET_NOTICES.noTracker;
    return <NoticeLayout notice={notice} theme={theme} />;
  }

  return {
    light: renderLayout(createTheme(themeId, 'light')),
    dark: renderLayout(createTheme(themeId, 'dark')),
  };
}
