import Constants from 'expo-constants';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/use-theme';

import { AppText } from '../base/app-text';

/** The app's mark, name, version and purpose. */
export function AppIdentity(): ReactNode {
  const theme = useTheme();
  return (
    <View style={styles.identity}>
      <LinearGradient
        colors={theme.header}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={styles.mark}
      >
        <Image
          aria-hidden
          source={require('../../../assets/images/adaptive-foreground.png')}
          style={styles.ring}
        />
      </LinearGradient>
      <AppText role="heading" variant="title">
        Awhile
      </AppText>
      <AppText variant="caption" tone="textMuted">
        Version {Constants.expoConfig?.version}
      </AppText>
      <AppText tone="textSecondary" isCentered style={styles.purpose}>
        How long it has been since the things you do now and then. No streaks, no account.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: 4, paddingTop: 20, paddingBottom: 28 },
  mark: {
    width: 96,
    height: 96,
    marginBottom: 12,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 24,
  },
  // An adaptive icon's layer is 1.5 times its visible area.
  ring: { width: 144, height: 144 },
  purpose: { maxWidth: 320, marginTop: 10 },
});
