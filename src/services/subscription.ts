export type Unsubscribe = () => void;

/** Returns a function that calls each of `unsubscribes`. */
export function combineSubscriptions(unsubscribes: readonly Unsubscribe[]): Unsubscribe {
  return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
}
