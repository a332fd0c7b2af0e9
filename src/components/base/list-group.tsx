import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '@/hooks/use-is-large-text';
import { joinLabelParts } from '@/lib/text';
import type { ForegroundToken } from '@/lib/theme';

import { AppText } from './app-text';
import { Card } from './card';
import { Divider } from './divider';
import { Icon, type IconName } from './icon';
import { Touchable, type TouchableProps } from './touchable';

/** A card with a divider between its children. */
export function ListGroup({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card style={styles.group}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

interface ListRowProps extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
  icon?: IconName;
  /** Shown before the label, such as a tracker's icon tile. */
  leading?: ReactNode;
  description?: string;
  value?: string;
  tone?: ForegroundToken;
  /** Replaces the chevron of a row that has `onPress`. `null` shows nothing. */
  trailing?: ReactNode;
}

export function ListRow({
  label,
  icon,
  leading,
  description,
  value,
  tone,
  trailing,
  ...props
}: ListRowProps): ReactNode {
  const isLargeText = useIsLargeText();
  const chevron = props.onPress && <Icon name="chevron-right" size={18} tone="textMuted" />;
  const valueText = value !== undefined && (
    <AppText variant="control" tone="textMuted" style={!isLargeText && styles.value}>
      {value}
    </AppText>
  );
  const content = (
    <>
      {icon && <Icon name={icon} tone={tone ?? 'accent'} />}
      {leading}
      <View style={styles.text}>
        <AppText variant="bodyLarge" tone={tone}>
          {label}
        </AppText>
        {description !== undefined && (
          <AppText variant="bodySmall" tone="textMuted">
            {description}
          </AppText>
        )}
        {isLargeText && valueText}
      </View>
      {!isLargeText && valueText}
      {trailing === undefined ? chevron : trailing}
    </>
  );
  if (!props.onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      aria-label={joinLabelParts([label, description, value])}
      style={styles.row}
      {...props}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  group: { paddingVertical: 0 },
  row: { minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 10 },
  text: { flex: 1, gap: 1 },
  value: { maxWidth: '50%', textAlign: 'right' },
});
