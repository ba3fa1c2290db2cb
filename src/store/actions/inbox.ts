import { containsListLink } from '../../domain/decodeListLink';
import { getSharedText, toPlaceDraft } from '../../domain/inboxItem';
import {
  readInbox,
  removeInboxFile,
  type InboxFile,
} from '../../storage/inboxFiles';
import {
  isInboxItemMerged,
  markInboxItemMerged,
} from '../../storage/repositories/mergedInboxItems';
import { commitChange } from '../commitChange';
import type { Diary } from '../diary';
import { findDuplicatePlace } from '../selectors';
import { writeMergedDraft, writeNewPlace } from './places';

export interface InboxOutcome {
  addedPlaceIds: string[];
  /** Shares that stay in the inbox until the user answers the duplicate prompt. */
  duplicates: { file: InboxFile; existingPlaceId: string }[];
  /** Shared list links, which stay in the inbox until `takeSharedList`. */
  lists: InboxFile[];
  unreadableCount: number;
  /** Shares that could not be read or written, and stay in the inbox for the next merge. */
  failedCount: number;
}

/** Adds the shared place, or merges it into `mergeTargetId`. Resolves to the place's id. */
export async function saveSharedPlace(
  diary: Diary,
  file: InboxFile,
  mergeTargetId: string | null = null,
): Promise<string> {
  const draft = toPlaceDraft(file.item);
  const change = await commitChange(diary, async transaction => {
    // Delete all data can have emptied the inbox since `file` was read.
    if (!(await diary.services.fileSystem.exists(file.path))) {
      throw new Error(`file.path "${file.path}" no longer exists.`);
    }
    await markInboxItemMerged(transaction.connection, file.item.id);
    if (mergeTargetId !== null) {
      await writeMergedDraft(diary, transaction, mergeTargetId, draft);
    }
    const placeId =
      mergeTargetId ?? (await writeNewPlace(diary, transaction, draft));
    return { placeIds: [placeId], placeId };
  });
  await removeInboxFile(diary.services.fileSystem, file);
  return change.placeId;
}

/** Removes a shared list link from the inbox and resolves to its text. */
export async function takeSharedList(
  diary: Diary,
  file: InboxFile,
): Promise<string> {
  await diary.services.fileSystem.remove(file.path);
  return getSharedText(file.item);
}

async function mergeFile(
  diary: Diary,
  file: InboxFile,
  outcome: InboxOutcome,
): Promise<void> {
  const wasMerged = await diary.database.runExclusive(connection =>
    isInboxItemMerged(connection, file.item.id),
  );
  if (wasMerged) {
    return removeInboxFile(diary.services.fileSystem, file);
  }
  if (containsListLink(getSharedText(file.item))) {
    outcome.lists.push(file);
    return;
  }
  const existing = findDuplicatePlace(
    diary.store.getState(),
    toPlaceDraft(file.item),
  );
  if (existing) {
    outcome.duplicates.push({ file, existingPlaceId: existing.id });
  } else {
    outcome.addedPlaceIds.push(await saveSharedPlace(diary, file));
  }
}

/** Saves every share that needs no answer from the user. One bad share never blocks the others. */
export async function mergeInbox(diary: Diary): Promise<InboxOutcome> {
  const { files, ...counts } = await readInbox(diary.services.fileSystem);
  const outcome: InboxOutcome = {
    addedPlaceIds: [],
    duplicates: [],
    lists: [],
    ...counts,
  };
  for (const file of files) {
    await mergeFile(diary, file, outcome).catch(() => {
      outcome.failedCount += 1;
    });
  }
  return outcome;
}
