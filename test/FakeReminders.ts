import type { Timestamp } from '@/lib/model';
import type { ReminderRequest, ScheduledReminder } from '@/lib/reminders/requests';
import type { Clock } from '@/services';
import type { ReminderPermission, ReminderResponse, Reminders } from '@/services/reminders';
import type { Unsubscribe } from '@/services/subscription';

/** An in-memory notification center. A request moves to `delivered` when the clock reaches it. */
export class FakeReminders implements Reminders {
  permission: ReminderPermission = 'granted';
  /** The user's answer to the prompt, which shows while `permission` is `undetermined`. */
  promptAnswer: 'granted' | 'denied' = 'granted';
  scheduleLatencyMs = 0;
  isScheduleFailing = false;
  /** How long after `fireAt` a request is delivered, as with Android's inexact alarms. */
  deliveryDelayMs = 0;
  promptCount = 0;
  openSettingsCount = 0;

  private readonly scheduled = new Map<string, ScheduledReminder>();
  private clockOffsetMs = 0;
  private listener: ((response: ReminderResponse) => void) | null = null;
  private launchResponse: ReminderResponse | null = null;

  constructor(private readonly clock: Pick<Clock, 'now'>) {}

  /** Soonest first. */
  get pending(): ReminderRequest[] {
    return this.listReminders({ isDelivered: false }).map(({ id, ...request }) => request);
  }

  /** Oldest first. */
  get delivered(): ReminderRequest[] {
    return this.listReminders({ isDelivered: true }).map(({ id, ...request }) => request);
  }

  /** Moves this fake's clock ahead of the app's, as when time passes with the app closed. */
  advanceClock(durationMs: number): void {
    this.clockOffsetMs += durationMs;
  }

  /** Simulates a tap or an action. Without a listener, it becomes the launch response. */
  sendResponse(response: ReminderResponse): void {
    if (this.listener) this.listener(response);
    else this.launchResponse = response;
  }

  async getPermission(): Promise<ReminderPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<'granted' | 'denied'> {
    if (this.permission === 'undetermined') {
      this.promptCount += 1;
      this.permission = this.promptAnswer;
    }
    return this.permission;
  }

  async openSettings(): Promise<void> {
    this.openSettingsCount += 1;
  }

  async schedule(trackerId: string, fireAt: Timestamp, text: string): Promise<string> {
    if (this.scheduleLatencyMs > 0)
      await new Promise((resolve) => setTimeout(resolve, this.scheduleLatencyMs));
    if (this.isScheduleFailing) throw new Error('Simulated scheduling failure');
    if (this.permission !== 'granted') throw new Error(`permission is ${this.permission}`);
    if (fireAt <= this.getTime()) throw new Error(`fireAt ${fireAt} is not in the future`);
    const id = `${trackerId}@${fireAt}`;
    this.scheduled.set(id, { id, trackerId, fireAt, text });
    return id;
  }

  async cancel(id: string): Promise<void> {
    this.removeReminder(id, { isDelivered: false });
  }

  async getPending(): Promise<ScheduledReminder[]> {
    return this.listReminders({ isDelivered: false });
  }

  async getDelivered(): Promise<ScheduledReminder[]> {
    return this.listReminders({ isDelivered: true });
  }

  async dismiss(id: string): Promise<void> {
    this.removeReminder(id, { isDelivered: true });
  }

  onResponse(listener: (response: ReminderResponse) => void): Unsubscribe {
    const { launchResponse } = this;
    this.listener = listener;
    this.launchResponse = null;
    if (launchResponse) listener(launchResponse);
    return () => {
      this.listener = null;
    };
  }

  private getTime(): Timestamp {
    return this.clock.now() + this.clockOffsetMs;
  }

  private isDelivered({ fireAt }: ScheduledReminder): boolean {
    return fireAt + this.deliveryDelayMs <= this.getTime();
  }

  private listReminders({ isDelivered }: { isDelivered: boolean }): ScheduledReminder[] {
    return [...this.scheduled.values()]
      .filter((reminder) => this.isDelivered(reminder) === isDelivered)
      .sort((a, b) => a.fireAt - b.fireAt);
  }

  private removeReminder(id: string, { isDelivered }: { isDelivered: boolean }): void {
    const reminder = this.scheduled.get(id);
    if (reminder && this.isDelivered(reminder) === isDelivered) this.scheduled.delete(id);
  }
}
