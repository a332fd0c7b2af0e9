import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { THEME_IDS, THEMES } from '@/constants/themes';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { useStyleSetting } from '@/hooks/use-style-setting';
import { useTheme } from '@/hooks/use-theme';

import { AppText } from '../base/app-text';
import { Icon } from '../base/icon';
import { LockBadge } from '../base/lock-badge';
import { OptionButton } from '../base/option-button';
import { SectionLabel } from '../base/section-label';

const SWATCH_RADIUS = 15;
const RING_INSET = 4;

export function ThemeSection(): ReactNode {
  const { accent } = useTheme();
  const isLargeText = useIsLargeText();
  const { selectedId, isLocked, selectOption } = useStyleSetting('themeId');
  return (
    <>
      <SectionLabel label="Theme" />
      <View role="radiogroup" aria-label="Theme" style={styles.grid}>
        {THEME_IDS.map((id) => {
          const { label, header } = THEMES[id];
          const isSelected = id === selectedId;
          return (
            <OptionButton
              key={id}
              label={label}
              isSelected={isSelected}
              isLocked={isLocked(id)}
              onPress={() => selectOption(id)}
              style={[styles.option, isLargeText ? styles.thirdWidth : styles.fifthWidth]}
            >
              <View style={styles.swatch}>
                <LinearGradient
                  colors={header}
                  start={{ x: 0, y: 0 }}
                  end={{ x: 1, y: 1 }}
                  style={styles.gradient}
                >
                  {isSelected && <Icon name="check" size={22} tone="onFill" />}
                </LinearGradient>
                {isSelected && <View style={[styles.ring, { borderColor: accent }]} />}
                {isLocked(id) && <LockBadge />}
              </View>
              <AppText variant="caption" tone={isSelected ? 'text' : 'textMuted'} isCentered>
                {label}
              </AppText>
            </OptionButton>
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -5, rowGap: 8 },
  option: { gap: 8, paddingHorizontal: 5, paddingTop: RING_INSET },
  fifthWidth: { flex: 1 },
  thirdWidth: { width: '33%' },
  swatch: { width: '100%', aspectRatio: 1 },
  gradient: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SWATCH_RADIUS,
  },
  ring: {
    position: 'absolute',
    inset: -RING_INSET,
    borderRadius: SWATCH_RADIUS + RING_INSET,
    borderWidth: 2,
  },
});
