import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { reportResult } from '@/hooks/toast';
import { useActions, useAppState } from '@/hooks/use-app';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { useTheme } from '@/hooks/use-theme';

import { ListRow } from '../base/list-group';

/** The whole row is the switch, for touch and for screen readers. */
export function AnimationSwitch(): ReactNode {
  const theme = useTheme();
  const isLargeText = useIsLargeText();
  const actions = useActions();
  const isEnabled = useAppState((state) => state.settings.animationEnabled);
  return (
    <ListRow
      role="switch"
      aria-checked={isEnabled}
      icon={isLargeText ? undefined : 'creation-outline'}
      label="Completion animation"
      onPress={async () =>
        reportResult(await actions.updateSettings({ animationEnabled: !isEnabled }))
      }
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch
            testID="switch"
            value={isEnabled}
            trackColor={{ false: theme.track, true: theme.buttonFill }}
            ios_backgroundColor={theme.track}
            thumbColor={theme.onFill}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ indicator: { pointerEvents: 'none' } });
