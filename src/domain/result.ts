/** The outcome of an operation that can be refused. Screens turn the error code into a sentence. */
export type Result<Value, ErrorCode extends string = string> =
  { ok: true; value: Value } | { ok: false; error: ErrorCode };

export function succeed<Value>(value: Value): { ok: true; value: Value } {
  return { ok: true, value };
}

export function fail<ErrorCode extends string>(
  error: ErrorCode,
): { ok: false; error: ErrorCode } {
  return { ok: false, error };
}
