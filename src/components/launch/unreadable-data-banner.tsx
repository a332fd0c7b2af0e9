import type { ReactNode } from 'react';

import { reportResult, showToast } from '@/hooks/toast';
import { useActions, useAppState, useAppStore } from '@/hooks/use-app';
import { useConfirm } from '@/hooks/use-confirm';
import { formatUnreadableData } from '@/store/unreadable-data';

import { Banner } from '../base/banner';

export function UnreadableDataBanner(): ReactNode {
  const actions = useActions();
  const store = useAppStore();
  const requestConfirmation = useConfirm();
  const description = useAppState(formatUnreadableData);
  if (description === null) return null;

  async function retryRead(): Promise<void> {
    await actions.loadData();
    if (store.getState().unreadableKeys.length > 0)
      showToast({ message: "That data still can't be read.", tone: 'error' });
  }

  async function ignoreUnreadableData(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Continue without it?',
      message:
        'The unreadable data stays on your phone, untouched. Reminders and widgets resume with what can be read.',
      confirmLabel: 'Continue',
    });
    if (isConfirmed) reportResult(await actions.ignoreUnreadableKeys());
  }

  return (
    <Banner
      icon="alert-triangle"
      title="Some data couldn't be read"
      message={`${description} Nothing has been deleted. Reminders and widgets aren't updated until you choose.`}
      actions={[
        { label: 'Try again', onPress: retryRead },
        { label: 'Continue without it', onPress: ignoreUnreadableData },
      ]}
    />
  );
}
