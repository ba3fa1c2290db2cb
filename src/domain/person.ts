export const MAX_PERSON_NAME_LENGTH = 40;

export interface Person {
  id: string;
  name: string;
  createdAt: string;
}

/** The people with `personIds`, in that order. An unknown id is omitted. */
export function findPeople(
  people: readonly Person[],
  personIds: readonly string[],
): Person[] {
  return personIds.flatMap(
    personId => people.find(({ id }) => id === personId) ?? [],
  );
}

export function sortPeopleByName(people: readonly Person[]): Person[] {
  const collator = new Intl.Collator();
  return [...people].sort((first, second) =>
    collator.compare(first.name, second.name),
  );
}
