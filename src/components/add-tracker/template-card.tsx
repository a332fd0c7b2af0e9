import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppState } from '@/hooks/use-app';
import { formatCadence, type Template } from '@/lib/templates';
import { joinLabelParts } from '@/lib/text';
import { selectActiveTrackers } from '@/store/selectors';

import { AppText } from '../base/app-text';
import { Card } from '../base/card';
import { Icon } from '../base/icon';
import { Touchable } from '../base/touchable';
import { IconTile } from '../base/tracker-icon';

export function TemplateCard({
  template,
  onPress,
}: {
  template: Template;
  onPress(): void;
}): ReactNode {
  const isInUse = useAppState((state) =>
    selectActiveTrackers(state).some((tracker) => tracker.templateId === template.id),
  );
  const cadence =
    template.suggestedReminderDays === null ? null : formatCadence(template.suggestedReminderDays);
  return (
    <Touchable
      aria-label={joinLabelParts([template.name, cadence, isInUse && 'In use'])}
      onPress={onPress}
      style={styles.fill}
    >
      <Card tintColor={template.color} style={styles.card}>
        <View style={styles.top}>
          <IconTile icon={template.icon} color={template.color} size={38} />
          {isInUse && (
            <View style={styles.badge}>
              <Icon name="check" size={13} tone="success" />
              <AppText variant="micro" tone="success">
                In use
              </AppText>
            </View>
          )}
        </View>
        <AppText variant="label">{template.name}</AppText>
        <AppText variant="caption" tone="textMuted">
          {cadence}
        </AppText>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  card: { flexGrow: 1, gap: 2, padding: 12 },
  top: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    marginBottom: 6,
  },
  badge: { flexDirection: 'row', alignItems: 'center', gap: 3 },
});
