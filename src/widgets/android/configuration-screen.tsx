import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, useColorScheme, View } from 'react-native';
import type { WidgetConfigurationScreenProps } from 'react-native-android-widget';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { AppText } from '@/components/base/app-text';
import { FieldError } from '@/components/base/field-error';
import { IconButton } from '@/components/base/icon-button';
import { Background } from '@/components/layout/background';
import { WidgetTrackerChooser } from '@/components/widgets/widget-tracker-chooser';
import { LAYOUT } from '@/constants/layout';
import { ERROR_MESSAGES } from '@/hooks/toast';
import { ThemeContext } from '@/hooks/use-theme';
import { getDayNumber, type DayNumber } from '@/lib/days';
import { DEFAULT_SETTINGS } from '@/lib/model';
import { createTheme } from '@/lib/theme';
import type { WidgetData } from '@/lib/widgets/snapshot';

import { renderAndroidWidget } from './render-widget';
import { readChosenTrackerId, readWidgetData, writeChosenTrackerId } from './storage';

const READ_ERROR_MESSAGE = "Your trackers couldn't be read. Open Awhile, then try again.";

interface Configuration {
  data: WidgetData;
  chosenTrackerId: string | null;
  today: DayNumber;
}

async function readConfiguration(widgetId: number): Promise<Configuration> {
  return {
    data: await readWidgetData(),
    chosenTrackerId: await readChosenTrackerId(widgetId),
    today: getDayNumber(Date.now()),
  };
}

/** Chooses a small widget's tracker. It is the root of its own activity, without the app's store. */
export function ConfigurationScreen({
  widgetInfo,
  renderWidget,
  setResult,
}: WidgetConfigurationScreenProps): ReactNode {
  const [configuration, setConfiguration] = useState<Configuration>();
  const [errorMessage, setErrorMessage] = useState<string>();
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = createTheme(configuration?.data.themeId ?? DEFAULT_SETTINGS.themeId, colorScheme);

  useEffect(() => {
    readConfiguration(widgetInfo.widgetId).then(setConfiguration, () =>
      setErrorMessage(READ_ERROR_MESSAGE),
    );
  }, [widgetInfo.widgetId]);

  async function chooseTracker(trackerId: string | null, data: WidgetData): Promise<void> {
    try {
      await writeChosenTrackerId(widgetInfo.widgetId, trackerId);
      renderWidget(await renderAndroidWidget(widgetInfo, data));
      setResult('ok');
    } catch {
      setErrorMessage(ERROR_MESSAGES.writeFailed);
    }
  }

  return (
    <SafeAreaProvider>
      <ThemeContext value={theme}>
        <StatusBar style="auto" />
        <Background>
          <SafeAreaView style={styles.fill}>
            <View style={styles.header}>
              <AppText role="heading" variant="title" style={styles.fill}>
                Choose a tracker
              </AppText>
              <IconButton icon="x" label="Close" onPress={() => setResult('cancel')} />
            </View>
            <KeyboardAvoidingView behavior="padding" style={styles.fill}>
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
              >
                <FieldError message={errorMessage} />
                {configuration && (
                  <WidgetTrackerChooser
                    snapshot={configuration.data.snapshot}
                    today={configuration.today}
                    selectedId={configuration.chosenTrackerId}
                    automaticDescription="The first tracker in Awhile's widget settings"
                    onSelect={(trackerId) => chooseTracker(trackerId, configuration.data)}
                  />
                )}
              </ScrollView>
            </KeyboardAvoidingView>
          </SafeAreaView>
        </Background>
      </ThemeContext>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 10, padding: LAYOUT.screenMargin },
  content: {
    gap: LAYOUT.cardGap,
    paddingHorizontal: LAYOUT.screenMargin,
    paddingBottom: LAYOUT.screenMargin,
  },
});
