import type { ReactNode } from 'react';

import { Document, type DocumentContent } from '@/components/about/document';
import { Screen } from '@/components/layout/screen';

const PRIVACY: DocumentContent = {
  headline: 'Your history stays yours',
  summary:
    'Awhile has no account, no server, no analytics and no ads. It collects nothing about you.',
  sections: [
    {
      heading: 'On your phone',
      paragraphs: [
        'Your trackers, entries, notes and settings are stored on this phone, along with a recovery copy of your trackers and their history.',
        "If your phone's own backup is on, it includes this data, under the terms of that backup service.",
      ],
    },
    {
      heading: 'Reminders and widgets',
      paragraphs: [
        'Both are made on the phone. They show tracker names, so anyone who can see your Lock Screen or Home Screen can read those.',
        'On Android, other apps on the phone can read the picture that a widget shows. A widget never shows notes.',
      ],
    },
    {
      heading: 'Purchases',
      paragraphs: [
        "Awhile goes online only through your phone's app store, to show prices and to buy, restore or confirm Premium. It never sees your name or payment details.",
        "Family members who share a plan never see one another's trackers.",
      ],
    },
    {
      heading: 'Export and import',
      paragraphs: [
        'An export goes only where you send it. A file that you import is read on the phone.',
      ],
    },
    {
      heading: 'Deleting',
      paragraphs: [
        'Deleting a tracker deletes its entries. Removing Awhile removes its data from the phone, but not from earlier backups or exports.',
      ],
    },
  ],
};

export function PrivacyScreen(): ReactNode {
  return (
    <Screen title="Privacy">
      <Document content={PRIVACY} />
    </Screen>
  );
}
