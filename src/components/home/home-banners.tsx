import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LAYOUT } from '@/constants/layout';
import { reportResult } from '@/hooks/toast';
import { useActions, useAppState } from '@/hooks/use-app';

import { Banner } from '../base/banner';
import { UnreadableDataBanner } from '../launch/unreadable-data-banner';
import { ReminderPermissionBanner } from '../reminders/reminder-permission-banner';

function HoldHint(): ReactNode {
  const actions = useActions();
  const isDismissed = useAppState((state) => state.settings.isHoldHintDismissed);
  if (isDismissed) return null;
  return (
    <Banner
      icon="gesture-tap-hold"
      tone="accent"
      title="Hold a card to log it"
      message="Keep your finger on it until it fills. A quick tap opens its history."
      actions={[
        {
          label: 'Got it',
          onPress: async () =>
            reportResult(await actions.updateSettings({ isHoldHintDismissed: true })),
        },
      ]}
    />
  );
}

export function HomeBanners({ hasLoggableCards }: { hasLoggableCards: boolean }): ReactNode {
  return (
    <View style={styles.banners}>
      <UnreadableDataBanner />
      <ReminderPermissionBanner />
      {hasLoggableCards && <HoldHint />}
      {/* Makes `gap` also separate the last banner from the first card. */}
      <View />
    </View>
  );
}

const styles = StyleSheet.create({ banners: { gap: LAYOUT.cardGap, paddingTop: 6 } });
