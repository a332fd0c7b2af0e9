import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './app-text';
import { Card } from './card';
import { Icon, type IconName } from './icon';
import { TextButton } from './text-button';

interface BannerProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: 'accent' | 'attention';
  actions?: readonly { label: string; onPress(): void }[];
}

export function Banner({
  icon,
  title,
  message,
  tone = 'attention',
  actions = [],
}: BannerProps): ReactNode {
  return (
    <Card style={[styles.banner, actions.length > 0 && styles.withActions]}>
      <Icon name={icon} tone={tone} />
      <View style={styles.content}>
        <AppText variant="label">{title}</AppText>
        <AppText variant="bodySmall" tone="textSecondary">
          {message}
        </AppText>
        <View style={styles.actions}>
          {actions.map(({ label, onPress }) => (
            <TextButton key={label} label={label} onPress={onPress} style={styles.action} />
          ))}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: 12 },
  withActions: { paddingBottom: 2 },
  content: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 20 },
  action: { justifyContent: 'flex-start' },
});
