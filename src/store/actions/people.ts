import type { Person } from '../../domain/person';
import { personNameSchema } from '../../domain/schemas';
import { toMatchKey } from '../../domain/text';
import {
  deletePersonRow,
  reassignPersonVisits,
  updatePersonName,
} from '../../storage/repositories/people';
import { replaceSummaryPerson } from '../../storage/repositories/placeSummaries';
import { commitChange, type Change, type Transaction } from '../commitChange';
import type { Diary, DiaryData } from '../diary';
import { getAllPlaces } from '../selectors';

/** The person other than `editedPersonId` whose name matches `name`. */
export function findDuplicatePerson(
  state: DiaryData,
  name: string,
  editedPersonId: string,
): Person | null {
  const key = toMatchKey(name);
  return (
    state.people.find(
      person => person.id !== editedPersonId && toMatchKey(person.name) === key,
    ) ?? null
  );
}

function assertPersonExists(state: DiaryData, personId: string): void {
  if (!state.people.some(person => person.id === personId)) {
    throw new Error(`No person has personId "${personId}".`);
  }
}

/** The effect of `replaceSummaryPerson` on the places in the store. */
function replacePlacePerson(
  state: DiaryData,
  personId: string,
  replacementId: string | null,
): DiaryData['places'] {
  const places = new Map(state.places);
  getAllPlaces(state).forEach(place => {
    const index = place.personIds.indexOf(personId);
    if (index === -1) {
      return;
    }
    const personIds = place.personIds.slice();
    if (replacementId === null || personIds.includes(replacementId)) {
      personIds.splice(index, 1);
    } else {
      personIds[index] = replacementId;
    }
    places.set(place.id, { ...place, personIds });
  });
  return places;
}

/** `replacementId` is the person who has taken over the visits, if any. */
async function removePerson(
  { connection, state }: Transaction,
  personId: string,
  replacementId: string | null,
): Promise<Change> {
  await deletePersonRow(connection, personId);
  await replaceSummaryPerson(connection, personId, replacementId);
  return {
    people: true,
    visits: true,
    knownState: { places: replacePlacePerson(state, personId, replacementId) },
  };
}

/** Rejects a name that another person has. */
export async function renamePerson(
  diary: Diary,
  personId: string,
  name: string,
): Promise<void> {
  const validName = personNameSchema.parse(name);
  await commitChange(diary, async ({ connection, state }) => {
    assertPersonExists(state, personId);
    if (findDuplicatePerson(state, validName, personId)) {
      throw new Error(`Another person has the name "${validName}".`);
    }
    await updatePersonName(connection, personId, validName);
    return { people: true };
  });
}

/** Gives the visits of `sourcePersonId` to `targetPersonId`, and deletes the former. */
export async function mergePeople(
  diary: Diary,
  sourcePersonId: string,
  targetPersonId: string,
): Promise<void> {
  if (sourcePersonId === targetPersonId) {
    throw new Error(
      `sourcePersonId and targetPersonId are both "${sourcePersonId}".`,
    );
  }
  await commitChange(diary, async transaction => {
    assertPersonExists(transaction.state, targetPersonId);
    await reassignPersonVisits(
      transaction.connection,
      sourcePersonId,
      targetPersonId,
    );
    return removePerson(transaction, sourcePersonId, targetPersonId);
  });
}

/** The person's visits stay. */
export async function deletePerson(
  diary: Diary,
  personId: string,
): Promise<void> {
  await commitChange(diary, transaction =>
    removePerson(transaction, personId, null),
  );
}
