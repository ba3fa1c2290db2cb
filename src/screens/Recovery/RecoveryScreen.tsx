import { useTranslation } from 'react-i18next';
import { ErrorState } from '../../components/ErrorState';
import { Screen } from '../../components/Screen';
import { useSubmit } from '../../hooks/useSubmit';
import { useServices } from '../../services/ServicesContext';
import { shareDatabase } from '../../store/actions/shareDatabase';
import type { OpenDiaryError } from '../../store/openDiary';

interface RecoveryScreenProps {
  cause: OpenDiaryError | 'renderError';
  onRetry: () => void;
}

export function RecoveryScreen({ cause, onRetry }: RecoveryScreenProps) {
  const { t } = useTranslation();
  const services = useServices();
  const sharing = useSubmit(
    () => shareDatabase(services),
    t('recovery.shareFailed'),
  );
  return (
    <Screen>
      <ErrorState
        title={t(`recovery.${cause}.title`)}
        message={t(`recovery.${cause}.message`)}
        onRetry={onRetry}
        secondaryAction={{
          label: t('recovery.shareFile'),
          onPress: () => sharing.submit(),
        }}
      />
    </Screen>
  );
}
