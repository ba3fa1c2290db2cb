import { faCoins } from '@fortawesome/free-solid-svg-icons/faCoins';
import { faPalette } from '@fortawesome/free-solid-svg-icons/faPalette';
import { faUserGroup } from '@fortawesome/free-solid-svg-icons/faUserGroup';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CurrencySheet } from '../../components/CurrencySheet';
import { ListRow } from '../../components/ListRow';
import { useFormatters } from '../../hooks/useFormatters';
import { useSubmit } from '../../hooks/useSubmit';
import { updateSettings } from '../../store/actions/settings';
import { useDiary, useDiaryState } from '../../store/DiaryContext';
import { useTheme } from '../../theme/ThemeProvider';
import { SettingsSection } from './SettingsSection';

export function PreferencesSection() {
  const { t } = useTranslation();
  const diary = useDiary();
  const navigation = useNavigation();
  const theme = useTheme();
  const { formatCount } = useFormatters();
  const currency = useDiaryState(state => state.settings.currency);
  const personCount = useDiaryState(state => state.people.length);
  const [isCurrencySheetOpen, setIsCurrencySheetOpen] = useState(false);
  const { submit: saveCurrency } = useSubmit((code: string) =>
    updateSettings(diary, { currency: code }),
  );

  return (
    <>
      <SettingsSection title={t('settings.sections.preferences')}>
        <ListRow
          icon={faPalette}
          label={t('settings.appearance.title')}
          value={t(`settings.appearance.names.${theme.name}`)}
          onPress={() => navigation.navigate('Appearance')}
        />
        <ListRow
          icon={faCoins}
          label={t('settings.currency.label')}
          description={t('settings.currency.description')}
          value={currency}
          onPress={() => setIsCurrencySheetOpen(true)}
        />
        <ListRow
          icon={faUserGroup}
          label={t('people.title')}
          value={personCount > 0 ? formatCount(personCount) : undefined}
          onPress={() => navigation.navigate('People')}
        />
      </SettingsSection>
      <CurrencySheet
        isOpen={isCurrencySheetOpen}
        selectedCode={currency}
        onSelect={saveCurrency}
        onClose={() => setIsCurrencySheetOpen(false)}
      />
    </>
  );
}
