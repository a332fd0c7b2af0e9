import storedValues from '../../../../test/fixtures/storage-v1.json';
import { FakeStorage } from '../../../../test/support/fake-storage';
import { openRepository } from '../repository';

const FERNS_ID = '5b1f0c52-7d0e-4b53-9a57-0f6f3c1d2e01';
const BIKE_ID = '5b1f0c52-7d0e-4b53-9a57-0f6f3c1d2e02';

test('data stored in format version 1 loads completely', async () => {
  const storage = new FakeStorage();
  await storage.multiSet(Object.entries(storedValues));

  const { data } = await openRepository(storage);

  expect(data).toEqual({
    trackers: [
      {
        tracker: {
          id: FERNS_ID,
          name: 'Water ferns',
          icon: 'sprout-outline',
          color: '#34D399',
          category: 'plants',
          templateId: 'water-ferns',
          archived: false,
          sortIndex: 0,
          reminderMode: 'repeatDays',
          reminderDays: 4,
          reminderTime: '09:00',
          reminderStartDate: '2027-01-04',
          notificationId: 'notification-1',
          snoozedUntil: '2027-03-01',
          createdAt: 1796000000000,
          updatedAt: 1799000000000,
        },
        entries: [
          {
            id: 'c0a8e7d4-1111-4e0b-8c11-5d2a9b7f0001',
            trackerId: FERNS_ID,
            occurredAt: 1798000000000,
            createdAt: 1798000000000,
            note: null,
          },
          {
            id: 'c0a8e7d4-1111-4e0b-8c11-5d2a9b7f0002',
            trackerId: FERNS_ID,
            occurredAt: 1797000000000,
            createdAt: 1799000000000,
            note: 'Café "fern",\nwatered 🌿',
          },
        ],
      },
      {
        tracker: {
          id: BIKE_ID,
          name: 'Old bike',
          icon: 'bike',
          color: '#123456',
          category: 'other',
          templateId: null,
          archived: true,
          sortIndex: 1,
          reminderMode: 'off',
          reminderDays: null,
          reminderTime: null,
          reminderStartDate: null,
          notificationId: null,
          snoozedUntil: null,
          createdAt: 1796000000001,
          updatedAt: 1796000000002,
        },
        entries: [],
      },
    ],
    settings: {
      appearance: 'dark',
      themeId: 'fern',
      animationEnabled: false,
      animationId: 'leaves',
      sortMode: 'manual',
      isHoldHintDismissed: true,
      widgetSlots: [null, FERNS_ID, null, null],
      ignoredKeys: [`awhile:v1:tracker:${BIKE_ID}:0`],
    },
    entitlement: {
      isPremium: true,
      source: 'yearly',
      expiresAt: 1830000000000,
      checkedAt: 1799600000000,
    },
    unreadableKeys: [],
    placeholderTrackerIds: [],
  });
});
