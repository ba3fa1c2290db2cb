import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { NavigationHeader } from '../../components/NavigationHeader';
import { Screen } from '../../components/Screen';
import { useDiaryState } from '../../store/DiaryContext';
import { getUnpinnedPlaces } from '../../store/selectors';

interface PinFinishedProps {
  onDone: () => void;
}

export function PinFinished({ onDone }: PinFinishedProps) {
  const { t } = useTranslation();
  const count = useDiaryState(state => getUnpinnedPlaces(state).length);
  const text =
    count === 0
      ? { title: t('pin.finished.title'), message: t('pin.finished.message') }
      : {
          title: t('pin.finished.partialTitle'),
          message: t('pin.finished.partialMessage', { count }),
        };
  return (
    <Screen header={<NavigationHeader leading="close" />}>
      <EmptyState
        {...text}
        emojis={['🍜', '📍', '🥐']}
        action={{ label: t('common.done'), onPress: onDone }}
      />
    </Screen>
  );
}
