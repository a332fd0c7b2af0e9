export type ActionError =
  | 'invalid'
  | 'notFound'
  | 'writeFailed'
  | 'limitReached'
  | 'premiumRequired'
  | 'recentlyLogged'
  | 'unreadableTracker';

export type Result<Value = void, Failure = ActionError> =
  { ok: true; value: Value } | { ok: false; error: Failure };

export const SUCCESS: Result<void, never> = { ok: true, value: undefined };

export function createSuccess<Value>(value: Value): Result<Value, never> {
  return { ok: true, value };
}

export function createFailure<const Failure>(error: Failure): Result<never, Failure> {
  return { ok: false, error };
}
