import type { ReactNode } from 'react';

import { TrackerChooser } from '@/components/calendar/tracker-chooser';
import { Screen } from '@/components/layout/screen';
import { useToday } from '@/hooks/use-app';
import type { ScreenProps } from '@/hooks/use-app-navigation';
import { useDateFormats } from '@/hooks/use-date-formats';

export function ChooseTrackerScreen({
  navigation,
  route,
}: ScreenProps<'ChooseTracker'>): ReactNode {
  const { day } = route.params;
  const today = useToday();
  const formats = useDateFormats();
  return (
    <Screen title={`Add to ${formats.formatMonthDay(day, today)}`} dismissKind="close">
      <TrackerChooser
        onChoose={(trackerId) => navigation.replace('EditEntry', { trackerId, day })}
      />
    </Screen>
  );
}
