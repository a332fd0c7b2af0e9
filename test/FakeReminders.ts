import type { Clock } from '@/services';

export class FakeReminders {
  constructor(readonly clock: Pick<Clock, 'now'>) {}
}
