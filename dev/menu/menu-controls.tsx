import type { ReactNode } from 'react';
import { Pressable, StyleSheet, Switch, Text, View } from 'react-native';

export function MenuSection({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  return (
    <View style={styles.section}>
      <Text role="heading" style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

export function MenuText({ children }: { children: ReactNode }): ReactNode {
  return <Text style={styles.text}>{children}</Text>;
}

export function MenuButton({ label, onPress }: { label: string; onPress(): void }): ReactNode {
  return (
    <Pressable role="button" onPress={onPress} style={[styles.row, styles.button]}>
      <MenuText>{label}</MenuText>
    </Pressable>
  );
}

export function MenuSwitch({
  label,
  value,
  onChange,
}: {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
}): ReactNode {
  return (
    <View style={styles.row}>
      <MenuText>{label}</MenuText>
      <Switch aria-label={label} value={value} onValueChange={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 6 },
  title: { color: '#A9B9D6', fontSize: 13, fontWeight: '700' },
  text: { color: '#F5F8FF', fontSize: 15 },
  row: {
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  button: { paddingHorizontal: 14, borderRadius: 10, backgroundColor: '#FFFFFF1F' },
});
