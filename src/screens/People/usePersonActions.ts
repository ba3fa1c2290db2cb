import { useTranslation } from 'react-i18next';
import { MAX_PERSON_NAME_LENGTH, type Person } from '../../domain/person';
import { personNameSchema } from '../../domain/schemas';
import { useDialogs } from '../../hooks/useDialogs';
import { useSubmit } from '../../hooks/useSubmit';
import { useToast } from '../../hooks/useToast';
import {
  deletePerson,
  findDuplicatePerson,
  mergePeople,
  renamePerson,
} from '../../store/actions/people';
import { useDiary } from '../../store/DiaryContext';

/** Each function asks the user first, then writes. */
export function usePersonActions() {
  const { t } = useTranslation();
  const diary = useDiary();
  const { confirm, promptText } = useDialogs();
  const { showToast } = useToast();

  function validateName(name: string): string | null {
    const [issue] = personNameSchema.safeParse(name).error?.issues ?? [];
    if (!issue) {
      return null;
    }
    return issue.message === 'tooLong'
      ? t('people.rename.tooLong', { limit: MAX_PERSON_NAME_LENGTH })
      : t('people.rename.required');
  }

  async function confirmMerge(
    source: Person,
    target: Person,
    titleKey: 'title' | 'duplicateTitle',
  ) {
    const names = { source: source.name, target: target.name };
    const isConfirmed = await confirm({
      title: t(`people.merge.${titleKey}`, names),
      message: t('people.merge.message', names),
      confirmLabel: t('people.merge.confirm'),
    });
    if (isConfirmed) {
      await mergePeople(diary, source.id, target.id);
      showToast(t('people.merge.done', names));
    }
  }

  const { submit: requestRename } = useSubmit(async (person: Person) => {
    const name = await promptText({
      title: t('people.rename.title', { name: person.name }),
      label: t('people.rename.label'),
      initialValue: person.name,
      characterLimit: MAX_PERSON_NAME_LENGTH,
      autoCapitalize: 'words',
      validate: validateName,
    });
    if (name === null) {
      return;
    }
    const duplicate = findDuplicatePerson(
      diary.store.getState(),
      name,
      person.id,
    );
    if (duplicate) {
      await confirmMerge(person, duplicate, 'duplicateTitle');
    } else {
      await renamePerson(diary, person.id, name);
    }
  });

  const { submit: requestMerge } = useSubmit((source: Person, target: Person) =>
    confirmMerge(source, target, 'title'),
  );

  const { submit: requestDelete } = useSubmit(async ({ id, name }: Person) => {
    const isConfirmed = await confirm({
      title: t('people.delete.title', { name }),
      message: t('people.delete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deletePerson(diary, id);
      showToast(t('people.delete.done', { name }));
    }
  });

  return { requestRename, requestMerge, requestDelete };
}
