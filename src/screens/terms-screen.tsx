import type { ReactNode } from 'react';

import { Document, type DocumentContent } from '@/components/about/document';
import { Screen } from '@/components/layout/screen';
import { FREE_TRACKER_LIMIT } from '@/constants/limits';

const TERMS: DocumentContent = {
  headline: 'Terms of use',
  summary: 'These apply together with the standard terms of the store that you got Awhile from.',
  sections: [
    {
      heading: 'Free and Premium',
      paragraphs: [
        `Awhile is free for up to ${FREE_TRACKER_LIMIT} active trackers. History, statistics, reminders, widgets, export and import are always free.`,
        'Premium removes the limit and adds icons, colors, themes and completion animations.',
      ],
    },
    {
      heading: 'Subscriptions',
      paragraphs: [
        'The monthly and yearly plans are charged to your store account when you confirm. They renew automatically for the same period unless you cancel at least 24 hours before it ends.',
        'To cancel, choose Manage subscription in Settings. Premium lasts to the end of the period you paid for. Removing Awhile does not cancel a subscription.',
      ],
    },
    {
      heading: 'Lifetime and family',
      paragraphs: [
        'The lifetime plan is one payment, for one person, and cannot be shared.',
        'Where the store supports it, the monthly and yearly plans can be shared with family, and the plan says so before you buy. Each member keeps their own trackers.',
      ],
    },
    {
      heading: 'Payments and refunds',
      paragraphs: ['The store handles every payment and refund, under its own rules.'],
    },
    {
      heading: 'If Premium ends',
      paragraphs: [
        `Nothing is deleted, archived or restyled, and you can keep logging every tracker. You can add or unarchive one when fewer than ${FREE_TRACKER_LIMIT} are active.`,
        'Without a connection, Premium continues for 7 days after the store last confirmed it.',
      ],
    },
    {
      heading: 'Estimates and reminders',
      paragraphs: [
        'Estimates come from your own history, and a phone can delay or silence a reminder. Do not rely on Awhile alone where health or safety depends on timing.',
      ],
    },
    {
      heading: 'Your data',
      paragraphs: [
        "What you record is yours. There is no copy on a server, so keep your phone's backup on or export now and then.",
      ],
    },
  ],
};

export function TermsScreen(): ReactNode {
  return (
    <Screen title="Terms">
      <Document content={TERMS} />
    </Screen>
  );
}
