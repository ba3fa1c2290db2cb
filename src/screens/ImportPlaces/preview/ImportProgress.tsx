import { faFileImport } from '@fortawesome/free-solid-svg-icons/faFileImport';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconCircle } from '../../../components/IconCircle';
import { NavigationHeader } from '../../../components/NavigationHeader';
import { ProgressBar } from '../../../components/ProgressBar';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../theme/tokens';

interface ImportProgressProps {
  /** From 0 to 1. */
  fraction: number;
}

export function ImportProgress({ fraction }: ImportProgressProps) {
  const { t } = useTranslation();
  const label = t('importPlaces.preview.progress');
  return (
    <Screen
      header={
        <NavigationHeader title={t('importPlaces.title')} leading="none" />
      }
      contentStyle={styles.content}
    >
      <View style={styles.heading}>
        <IconCircle icon={faFileImport} size={88} />
        <Text role="heading" variant="section" align="center">
          {label}
        </Text>
      </View>
      <ProgressBar fraction={fraction} label={label} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', paddingHorizontal: SPACING.xxl * 2 },
  heading: { alignItems: 'center', gap: SPACING.xl },
});
