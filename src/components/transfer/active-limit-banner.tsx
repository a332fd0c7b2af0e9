import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LAYOUT } from '@/constants/layout';
import { FREE_TRACKER_LIMIT } from '@/constants/limits';
import { useAppNavigation } from '@/hooks/use-app-navigation';

import { Banner } from '../base/banner';

export function ActiveLimitBanner({ slotCount }: { slotCount: number }): ReactNode {
  const navigation = useAppNavigation();
  const hasSlot = slotCount > 0;
  return (
    <View style={styles.container}>
      <Banner
        icon="archive"
        tone="accent"
        title={hasSlot ? `Choose up to ${slotCount} to keep active` : 'New trackers are archived'}
        message={`The free plan has room for ${FREE_TRACKER_LIMIT} active trackers. The others arrive in your archive, with all their history.`}
        actions={[
          {
            label: 'See Premium',
            onPress: () => navigation.navigate('Paywall', { reason: 'settings' }),
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { marginBottom: LAYOUT.cardGap } });
