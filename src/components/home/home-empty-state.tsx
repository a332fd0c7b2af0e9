import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { LAYOUT } from '@/constants/layout';
import { useAddTracker } from '@/hooks/use-add-tracker';
import { useAppNavigation } from '@/hooks/use-app-navigation';

import { AppText } from '../base/app-text';
import { Button } from '../base/button';
import { TextButton } from '../base/text-button';
import { UnreadableDataBanner } from '../launch/unreadable-data-banner';
import { CardStackIllustration } from './card-stack-illustration';
import { FLOATING_BUTTON_INSET, FloatingAddButton } from './floating-add-button';

/** On a shorter screen, the illustration would push the buttons out of view. */
const MIN_ILLUSTRATION_SCREEN_HEIGHT = 660;

export function HomeEmptyState(): ReactNode {
  const { height, fontScale } = useWindowDimensions();
  const hasEnoughHeight = height / fontScale >= MIN_ILLUSTRATION_SCREEN_HEIGHT;
  const navigation = useAppNavigation();
  const { openTemplates, openNewTrackerForm } = useAddTracker();
  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        <UnreadableDataBanner />
        {hasEnoughHeight && <CardStackIllustration />}
        <View style={styles.text}>
          <AppText role="heading" variant="title" isCentered>
            No trackers yet
          </AppText>
          <AppText variant="bodyLarge" tone="textSecondary" isCentered>
            Keep track of the things you do once in a while. No streaks, no pressure.
          </AppText>
        </View>
        <Button label="Use a template" onPress={openTemplates} />
        <Button kind="secondary" label="Create your own" onPress={() => openNewTrackerForm()} />
        <TextButton
          label="Import from a file"
          onPress={() => navigation.navigate('Import')}
          style={styles.importButton}
        />
      </ScrollView>
      <FloatingAddButton />
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: LAYOUT.cardGap,
    paddingHorizontal: LAYOUT.screenMargin,
    paddingTop: 32,
    paddingBottom: FLOATING_BUTTON_INSET - 16,
  },
  text: { gap: 8, paddingHorizontal: 16, paddingTop: 24, paddingBottom: 16 },
  importButton: { alignSelf: 'center' },
});
