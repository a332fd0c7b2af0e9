export function useTrackerLinks(): void {}
