import type { ReactNode } from 'react';

import { useAppState } from '@/hooks/use-app';
import { formatCount, formatEntryCount } from '@/lib/text';
import type { RestoreOffer } from '@/store/recovery/recovery-state';

import { Button } from '../base/button';
import { FieldError } from '../base/field-error';
import { ListGroup, ListRow } from '../base/list-group';
import { TextButton } from '../base/text-button';
import { IconTile } from '../base/tracker-icon';
import { NoticeScreen } from '../launch/notice-screen';
import { useRecoveryCopy } from './use-recovery-copy';

const MAX_LISTED_COUNT = 3;

function OfferedTrackers({ trackers }: Pick<RestoreOffer, 'trackers'>): ReactNode {
  const otherTrackers = trackers.slice(MAX_LISTED_COUNT);
  const otherEntryCount = otherTrackers.reduce((sum, { entryCount }) => sum + entryCount, 0);
  return (
    <ListGroup>
      {trackers.slice(0, MAX_LISTED_COUNT).map(({ tracker, entryCount }) => (
        <ListRow
          key={tracker.id}
          leading={<IconTile icon={tracker.icon} color={tracker.color} size={32} />}
          label={tracker.name}
          value={entryCount > 0 ? formatEntryCount(entryCount) : undefined}
        />
      ))}
      {otherTrackers.length > 0 && (
        <ListRow
          tone="textSecondary"
          label={formatCount(otherTrackers.length, 'more tracker')}
          value={formatEntryCount(otherEntryCount)}
        />
      )}
    </ListGroup>
  );
}

export function RestoreOfferNotice({ copy, trackers }: RestoreOffer): ReactNode {
  const isPartlyUnreadable = useAppState((state) => state.unreadableKeys.length > 0);
  const { savedAtText, activeOperation, errorMessage, restoreCopy, keepCopy, discardCopy } =
    useRecoveryCopy(copy);
  const cause = isPartlyUnreadable
    ? "Some of your data couldn't be read"
    : "Your trackers couldn't be found";
  const isBusy = activeOperation !== null;
  return (
    <NoticeScreen
      icon="life-buoy"
      title="Restore your trackers?"
      message={`${cause}, but there's a recovery copy from ${savedAtText}. You can also restore it later, in Settings.`}
    >
      <OfferedTrackers trackers={trackers} />
      <FieldError message={errorMessage} />
      <Button label="Restore" isBusy={isBusy} onPress={restoreCopy} />
      <Button kind="secondary" label="Not now" disabled={isBusy} onPress={keepCopy} />
      <TextButton tone="destructive" label="Discard copy" disabled={isBusy} onPress={discardCopy} />
    </NoticeScreen>
  );
}
