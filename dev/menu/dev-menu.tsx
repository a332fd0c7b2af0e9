import { useState, type ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, Text } from 'react-native';

import type { DevEnvironment } from '../dev-environment';
import { loadScenario, SCENARIO_NAMES, type ScenarioName } from '../sample-data/scenarios';
import { BillingSection } from './billing-section';
import { MenuButton, MenuSection } from './menu-controls';
import { RemindersSection } from './reminders-section';

interface DevMenuProps {
  services: DevEnvironment['services'];
  onRestart(): void;
}

export function DevMenu({ services, onRestart }: DevMenuProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  async function restartWithScenario(name: ScenarioName): Promise<void> {
    await loadScenario(services.storage, name, services.clock.now());
    setIsOpen(false);
    onRestart();
  }

  if (!isOpen) {
    return (
      <Pressable
        role="button"
        aria-label="Dev menu"
        hitSlop={12}
        onPress={() => setIsOpen(true)}
        style={styles.tab}
      >
        <Text style={styles.tabLabel}>{'D\nE\nV'}</Text>
      </Pressable>
    );
  }
  return (
    <Modal animationType="fade" onRequestClose={() => setIsOpen(false)}>
      <ScrollView style={styles.menu} contentContainerStyle={styles.content}>
        <MenuButton label="Close dev menu" onPress={() => setIsOpen(false)} />
        <MenuSection title="Replace all data with a scenario">
          {SCENARIO_NAMES.map((name) => (
            <MenuButton key={name} label={name} onPress={() => restartWithScenario(name)} />
          ))}
        </MenuSection>
        <BillingSection billing={services.billing} />
        <RemindersSection reminders={services.reminders} />
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  tab: {
    position: 'absolute',
    left: 0,
    top: '58%',
    padding: 3,
    borderTopRightRadius: 6,
    borderBottomRightRadius: 6,
    backgroundColor: '#5A6A85CC',
  },
  tabLabel: { color: '#FFFFFF', fontSize: 9, fontWeight: '700' },
  menu: { backgroundColor: '#11151D' },
  content: { gap: 24, paddingHorizontal: 16, paddingVertical: 64 },
});
