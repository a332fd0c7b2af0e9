import { buildDatasetTracker } from './builders';
import { parseTime } from './time';

export function buildAfterDays(reminderDays, reminderTime = '09:00') {
  return { reminderMode: 'afterDays', reminderDays, reminderTime };
}

export function buildRepeat(reminderDays, reminderStartDate, reminderTime = '09:00') {
  return { reminderMode: 'repeatDays', reminderDays, reminderTime, reminderStartDate };
}

/** Returns the dataset tracker `water-ferns`, last logged 5 days ago and due in 2. */
export function buildFernsWithReminder(fields) {
  return buildDatasetTracker('Water ferns', { daysAgo: [5], ...buildAfterDays(7), ...fields });
}

/** Returns the request for `water-ferns` at an ISO 8601 time, with `dayCount` in its text. */
export function buildFernsRequest(time, dayCount) {
  return {
    trackerId: 'water-ferns',
    fireAt: parseTime(time),
    text: `It's been ${dayCount} ${dayCount === 1 ? 'day' : 'days'} since Water ferns`,
  };
}
