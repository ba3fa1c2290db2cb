import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faPeopleArrows } from '@fortawesome/free-solid-svg-icons/faPeopleArrows';
import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../components/overlays/ActionSheet';
import { OptionSheet } from '../../components/overlays/OptionSheet';
import { PersonAvatar } from '../../components/PersonAvatar';
import type { Person } from '../../domain/person';
import { usePersonActions } from './usePersonActions';

const MIN_SEARCHABLE_COUNT = 10;

interface PersonMenuProps {
  /** The menu is closed while this is null. */
  person: Person | null;
  people: readonly Person[];
  onClose: () => void;
}

export function PersonMenu({ person, people, onClose }: PersonMenuProps) {
  const { t } = useTranslation();
  const { requestRename, requestMerge, requestDelete } = usePersonActions();
  const [mergeSource, setMergeSource] = useState<Person | null>(null);

  if (mergeSource) {
    const targets = people.filter(({ id }) => id !== mergeSource.id);
    return (
      <OptionSheet
        isOpen
        onClose={() => setMergeSource(null)}
        title={t('people.merge.pickerTitle')}
        message={t('people.merge.pickerMessage', { name: mergeSource.name })}
        searchPlaceholder={
          targets.length >= MIN_SEARCHABLE_COUNT
            ? t('people.merge.search')
            : undefined
        }
        options={targets.map(({ id, name }) => ({
          value: id,
          label: name,
          leading: <PersonAvatar name={name} size={32} />,
        }))}
        value={undefined}
        onChange={targetId => {
          const target = targets.find(({ id }) => id === targetId);
          if (target) {
            requestMerge(mergeSource, target);
          }
        }}
      />
    );
  }

  if (!person) {
    return null;
  }
  return (
    <ActionSheet
      isOpen
      onClose={onClose}
      title={person.name}
      actions={[
        {
          label: t('common.rename'),
          icon: faPen,
          onPress: () => requestRename(person),
        },
        {
          label: t('people.merge.action'),
          description: t('people.merge.description'),
          icon: faPeopleArrows,
          isDisabled: people.length < 2,
          onPress: () => setMergeSource(person),
        },
        {
          label: t('common.delete'),
          icon: faTrashCan,
          isDestructive: true,
          onPress: () => requestDelete(person),
        },
      ]}
    />
  );
}
