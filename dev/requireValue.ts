import type { Result } from '../src/domain/result';

export function requireValue<Value>(result: Result<Value>): Value {
  if (!result.ok) {
    throw new Error(`result has the error "${result.error}".`);
  }
  return result.value;
}
