import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppNavigation } from '@/hooks/use-app-navigation';

import { TextButton } from '../base/text-button';

export function LegalLinks(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <View style={styles.links}>
      <TextButton label="Terms" onPress={() => navigation.navigate('Terms')} />
      <TextButton label="Privacy" onPress={() => navigation.navigate('Privacy')} />
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 24,
    marginTop: 'auto',
  },
});
