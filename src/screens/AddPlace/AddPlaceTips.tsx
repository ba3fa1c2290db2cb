import { faArrowUpFromBracket } from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import { faFileImport } from '@fortawesome/free-solid-svg-icons/faFileImport';
import { faHandPointer } from '@fortawesome/free-solid-svg-icons/faHandPointer';
import { faLink } from '@fortawesome/free-solid-svg-icons/faLink';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { SPACING } from '../../theme/tokens';

const TIPS = [
  { key: 'paste', icon: faLink, tone: 'pro' },
  { key: 'share', icon: faArrowUpFromBracket, tone: 'been' },
  { key: 'longPress', icon: faHandPointer, tone: 'want' },
  { key: 'import', icon: faFileImport, tone: 'neutral' },
] as const;

interface AddPlaceTipsProps {
  onImportPress: () => void;
}

export function AddPlaceTips({ onImportPress }: AddPlaceTipsProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.tips}>
      <SectionHeader title={t('addPlace.tips.title')} size="small" />
      {TIPS.map(({ key, icon, tone }) => (
        <ListRow
          key={key}
          label={t(`addPlace.tips.${key}.title`)}
          description={t(`addPlace.tips.${key}.message`)}
          leading={<IconCircle icon={icon} tone={tone} />}
          onPress={key === 'import' ? onImportPress : undefined}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tips: { gap: SPACING.sm, paddingTop: SPACING.sm },
});
