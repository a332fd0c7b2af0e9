export function useReminderResponses(): void {}
