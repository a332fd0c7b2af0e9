export type ActionError =
  | 'invalid'
  | 'notFound'
  | 'writeFailed'
  | 'limitReached'
  | 'premiumRequired'
  | 'recentlyLogged'
  | 'unreadableTracker';

export type Result<Value = void, Error = ActionError> =
  { ok: true; value: Value } | { ok: false; error: Error };

export const SUCCESS: Result<void, never> = { ok: true, value: undefined };

export function createSuccess<Value>(value: Value): Result<Value, never> {
  return { ok: true, value };
}

export function createFailure<const Error>(error: Error): Result<never, Error> {
  return { ok: false, error };
}
