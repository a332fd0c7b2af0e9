import { useEffect, useState, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { useAppState, useServices } from '@/hooks/use-app';
import { DateFormatsContext } from '@/hooks/use-date-formats';
import { ThemeContext } from '@/hooks/use-theme';
import { createDateFormats } from '@/lib/date-formats';
import { createTheme } from '@/lib/theme';

/** Provides the theme and the date formats that follow from the user's and the phone's settings. */
export function PresentationProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const appearance = useAppState((state) => state.settings.appearance);
  const themeId = useAppState((state) => state.settings.themeId);
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = createTheme(themeId, appearance === 'system' ? systemColorScheme : appearance);

  const [localeSettings, setLocaleSettings] = useState(() => services.getLocaleSettings());
  const { languageTag, uses24HourClock, firstWeekday } = localeSettings;
  const dateFormats = createDateFormats({ languageTag, uses24HourClock, firstWeekday });

  useEffect(() => services.appearance.setOverride(appearance), [services, appearance]);
  useEffect(() => services.appearance.setRootColor(theme.background[0]), [services, theme]);
  useEffect(
    () => services.lifecycle.onForeground(() => setLocaleSettings(services.getLocaleSettings())),
    [services],
  );

  return (
    <ThemeContext value={theme}>
      <DateFormatsContext value={dateFormats}>{children}</DateFormatsContext>
    </ThemeContext>
  );
}
