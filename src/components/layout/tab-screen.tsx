import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LAYOUT } from '@/constants/layout';
import { FONTS } from '@/constants/typography';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useTheme } from '@/hooks/use-theme';

import { AppText } from '../base/app-text';
import { IconButton } from '../base/icon-button';
import { Background } from './background';

interface TabScreenProps {
  /** Shown before the Settings button. */
  headerAction?: ReactNode;
  children: ReactNode;
}

/** The frame of a tab: the gradient header with the wordmark, and the background. */
export function TabScreen({ headerAction, children }: TabScreenProps): ReactNode {
  const theme = useTheme();
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.fill}>
      <LinearGradient
        colors={theme.header}
        start={{ x: 0, y: 0.2 }}
        end={{ x: 1, y: 0.8 }}
        style={[styles.header, { paddingTop: insets.top + 8 }]}
      >
        <AppText variant="wordmark" tone="onFill" style={[styles.fill, styles.wordmark]}>
          <Text style={[styles.initial, { color: theme.onFill }]}>A</Text>while
        </AppText>
        {headerAction}
        <IconButton
          kind="header"
          icon="settings"
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      </LinearGradient>
      <Background>{children}</Background>
    </View>
  );
}

/** A tab's large title, with an optional control at the end of its row. */
export function TabTitle({ title, action }: { title: string; action?: ReactNode }): ReactNode {
  return (
    <View style={styles.titleRow}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: LAYOUT.screenMargin,
    paddingBottom: 12,
  },
  wordmark: { color: '#FFFFFFD9' },
  initial: { fontFamily: FONTS.bold },
  titleRow: {
    minHeight: 54,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
    paddingTop: 8,
  },
});
