import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LAYOUT } from '@/constants/layout';
import { showToast } from '@/hooks/toast';
import type { RecoveryCopy } from '@/store/recovery/recovery-copies';

import { Banner } from '../base/banner';
import { FieldError } from '../base/field-error';
import { useRecoveryCopy } from './use-recovery-copy';

/** Offers, in Settings, a recovery copy that was not restored at launch. */
export function KeptCopyBanner({ copy }: { copy: RecoveryCopy }): ReactNode {
  const { savedAtText, activeOperation, errorMessage, restoreCopy, discardCopy } =
    useRecoveryCopy(copy);

  async function restoreAndReport(): Promise<void> {
    if (await restoreCopy()) showToast({ message: 'Your trackers are restored', tone: 'success' });
  }

  const actions = [
    { label: 'Restore copy', onPress: restoreAndReport },
    { label: 'Discard copy', onPress: discardCopy },
  ];
  return (
    <View style={styles.container}>
      <Banner
        icon="life-buoy"
        tone="accent"
        title={activeOperation === 'restore' ? 'Restoring…' : 'Recovery copy'}
        message={`Saved on ${savedAtText}. Restoring adds what's missing and keeps what you've logged since.`}
        actions={activeOperation ? [] : actions}
      />
      <FieldError message={errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { marginTop: LAYOUT.cardGap } });
