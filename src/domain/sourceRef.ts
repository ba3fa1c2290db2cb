import { toMatchKey } from './text';

const NAME_REF_PREFIX = 'name:';

/** The `sourceRef` of a place without a provider id. `locality` is its address or city. */
export function createNameRef(name: string, locality: string): string {
  return `${NAME_REF_PREFIX}${toMatchKey(name)}|${toMatchKey(locality.replaceAll(',', ' '))}`;
}

/** Unlike a provider id, such a `sourceRef` can be shared by the branches in one city. */
export function isNameRef(sourceRef: string): boolean {
  return sourceRef.startsWith(NAME_REF_PREFIX);
}
