import { v4 as createId } from 'uuid';
import { isProActive } from '../../domain/entitlement';
import { applyMediaLimits } from '../../domain/mediaLimits';
import type { Person } from '../../domain/person';
import { personNameSchema, visitFieldsSchema } from '../../domain/schemas';
import { removeDuplicateNames, toMatchKey } from '../../domain/text';
import { getMediaFileNames, type Media, type Visit } from '../../domain/visit';
import { isFutureVisitDate } from '../../domain/visitDate';
import { insertPeople } from '../../storage/repositories/people';
import { updatePlaceRow } from '../../storage/repositories/places';
import {
  deleteVisitRow,
  insertVisits,
  selectVisit,
} from '../../storage/repositories/visits';
import { commitChange, type Transaction } from '../commitChange';
import type { Diary } from '../diary';
import { requirePlace } from '../selectors';
import { discardStagedMedia, getStagedPath, isStagedMedia } from './media';

export interface VisitDraft extends Pick<
  Visit,
  'placeId' | 'date' | 'dishes' | 'spent' | 'currency' | 'note'
> {
  /** The visit being edited; absent for a new one. */
  id?: string;
  /** Each name is matched against the saved people, and added if it is new. */
  companionNames: readonly string[];
  /** The edited visit's own media and newly staged media, in order. */
  media: readonly Media[];
}

async function requireVisit(
  { connection }: Transaction,
  visitId: string,
): Promise<Visit> {
  const visit = await selectVisit(connection, visitId);
  if (!visit) {
    throw new Error(`No visit has visitId "${visitId}".`);
  }
  return visit;
}

/** Resolves to the people called `names`, and inserts those who are new. */
async function saveCompanions(
  { connection, state, timestamp }: Transaction,
  names: readonly string[],
): Promise<{ personIds: string[]; hasNewPeople: boolean }> {
  const peopleByKey = new Map(
    state.people.map(person => [toMatchKey(person.name), person]),
  );
  const newPeople: Person[] = [];
  const validNames = personNameSchema.array().parse(names);
  const personIds = removeDuplicateNames(validNames).map(name => {
    let person = peopleByKey.get(toMatchKey(name));
    if (!person) {
      person = { id: createId(), name, createdAt: timestamp };
      newPeople.push(person);
    }
    return person.id;
  });
  await insertPeople(connection, newPeople);
  return { personIds, hasNewPeople: newPeople.length > 0 };
}

/** Takes each stored item from `previous`: since the editor opened, one can have been removed or renamed. */
function getCurrentMedia(
  media: readonly Media[],
  previous: Visit | null,
): Media[] {
  return media.flatMap(item =>
    isStagedMedia(item)
      ? item
      : (previous?.media.find(({ id }) => id === item.id) ?? []),
  );
}

/** Only new media counts against the limits, so a visit stays editable after Pro lapses. */
async function copyStagedMedia(
  { addMediaFile, state, timestamp }: Transaction,
  media: readonly Media[],
): Promise<void> {
  const staged = media.filter(isStagedMedia);
  const { refusal } = applyMediaLimits(
    staged,
    media.length - staged.length,
    isProActive(state.entitlement, new Date(timestamp)),
  );
  if (refusal) {
    throw new Error(`media was refused with "${refusal}".`);
  }
  for (const item of staged) {
    for (const fileName of getMediaFileNames([item])) {
      await addMediaFile(getStagedPath(item, fileName), fileName);
    }
  }
}

/** Adds or edits a visit and resolves to its id. A visit that is new to a Want place makes it Been. */
export async function saveVisit(
  diary: Diary,
  draft: VisitDraft,
): Promise<string> {
  const fields = visitFieldsSchema.parse(draft);
  const visitId = draft.id ?? createId();
  await commitChange(diary, async transaction => {
    const { connection, state, timestamp } = transaction;
    const place = requirePlace(state, draft.placeId);
    const previous = draft.id ? await requireVisit(transaction, visitId) : null;
    if (
      fields.date !== previous?.date &&
      isFutureVisitDate(fields.date, new Date(timestamp))
    ) {
      throw new RangeError(`date "${fields.date}" is after ${timestamp}.`);
    }
    const media = getCurrentMedia(draft.media, previous);
    await copyStagedMedia(transaction, media);
    const { personIds, hasNewPeople } = await saveCompanions(
      transaction,
      draft.companionNames,
    );
    if (previous) {
      await deleteVisitRow(connection, visitId);
    }
    await insertVisits(connection, [
      {
        ...fields,
        id: visitId,
        placeId: place.id,
        personIds,
        media,
        createdAt: previous?.createdAt ?? timestamp,
      },
    ]);
    if (place.status === 'want' && previous?.placeId !== place.id) {
      await updatePlaceRow(connection, {
        ...place,
        status: 'been',
        updatedAt: timestamp,
      });
    }
    const keptFileNames = getMediaFileNames(media);
    return {
      placeIds: previous ? [place.id, previous.placeId] : [place.id],
      visits: true,
      people: hasNewPeople,
      removedFileNames: getMediaFileNames(previous?.media ?? []).filter(
        fileName => !keptFileNames.includes(fileName),
      ),
    };
  });
  await discardStagedMedia(diary, draft.media);
  return visitId;
}

export async function deleteVisit(
  diary: Diary,
  visitId: string,
): Promise<void> {
  await commitChange(diary, async transaction => {
    const visit = await requireVisit(transaction, visitId);
    await deleteVisitRow(transaction.connection, visitId);
    return {
      placeIds: [visit.placeId],
      visits: true,
      removedFileNames: getMediaFileNames(visit.media),
    };
  });
}
