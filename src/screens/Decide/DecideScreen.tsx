import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { PageHeader } from '../../components/PageHeader';
import { Screen } from '../../components/Screen';
import { SettingsButton } from '../../components/SettingsButton';
import type { TabScreenProps } from '../../navigation/types';
import { useDiaryState } from '../../store/DiaryContext';
import { SPACING } from '../../theme/tokens';
import { DecideContent } from './DecideContent';

export function DecideScreen({ navigation }: TabScreenProps<'Decide'>) {
  const { t } = useTranslation();
  const hasPlaces = useDiaryState(state => state.places.size > 0);
  return (
    <Screen
      header={
        <PageHeader title={t('decide.title')}>
          <SettingsButton />
        </PageHeader>
      }
      contentStyle={styles.content}
    >
      {hasPlaces ? (
        <DecideContent />
      ) : (
        <EmptyState
          title={t('decide.empty.title')}
          message={t('decide.empty.message')}
          emojis={['🍕', '🍣', '🌮']}
          action={{
            label: t('common.addPlace'),
            icon: faPlus,
            onPress: () => navigation.navigate('AddPlace'),
          }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm },
});
