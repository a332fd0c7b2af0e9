import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/use-theme';

import { AppText } from '../base/app-text';
import { ProgressBar } from '../tracker-card/progress-bar';

const NOTCH_COUNT = 14;

/** `progress` runs from 0 to 1. */
export function ImportProgress({ progress }: { progress: number }): ReactNode {
  const theme = useTheme();
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Progress"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.container}
    >
      <ProgressBar
        notchCount={NOTCH_COUNT}
        filledCount={Math.round(progress * NOTCH_COUNT)}
        color={theme.accent}
      />
      <AppText variant="caption" tone="textMuted" isCentered>
        {percent}%
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: 10, paddingHorizontal: 12, paddingTop: 6 } });
