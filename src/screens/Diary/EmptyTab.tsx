import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { ButtonAction } from '../../components/Button';
import type { EmojiTriple } from '../../components/EmojiCards';
import { EmptyState } from '../../components/EmptyState';
import { CenteredContent } from './CenteredContent';

interface EmptyTabProps {
  title: string;
  message: string;
  emojis?: EmojiTriple;
  /** Replaces "Add place". */
  action?: ButtonAction;
}

/** An empty state that offers to add or import places. */
export function EmptyTab({ action, ...contentProps }: EmptyTabProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <CenteredContent>
      <EmptyState
        {...contentProps}
        action={
          action ?? {
            label: t('common.addPlace'),
            icon: faPlus,
            onPress: () => navigation.navigate('AddPlace'),
          }
        }
        secondaryAction={{
          label: t('diary.importPlaces'),
          onPress: () => navigation.navigate('ImportPlaces'),
        }}
      />
    </CenteredContent>
  );
}
