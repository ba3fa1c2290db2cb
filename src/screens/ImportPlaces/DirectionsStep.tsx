import { faArrowUpRightFromSquare } from '@fortawesome/free-solid-svg-icons/faArrowUpRightFromSquare';
import { faFileImport } from '@fortawesome/free-solid-svg-icons/faFileImport';
import { usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconCircle } from '../../components/IconCircle';
import { NavigationHeader } from '../../components/NavigationHeader';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { SPACING } from '../../theme/tokens';
import type { ImportSource } from './sources';

const TAKEOUT_URL = 'https://takeout.google.com/';
const DIRECTION_KEYS = ['first', 'second', 'third'] as const;

interface DirectionsStepProps {
  source: ImportSource;
  isReading: boolean;
  onPickFile: () => void;
  onBack: () => void;
}

export function DirectionsStep({
  source: { id, icon, tone },
  isReading,
  onPickFile,
  onBack,
}: DirectionsStepProps) {
  const { t } = useTranslation();
  const openUrl = useOpenUrl(t('importPlaces.openTakeoutFailed'));
  // The header's button, Android's back button and the iOS swipe all go back one step.
  usePreventRemove(true, onBack);

  return (
    <Screen
      header={<NavigationHeader title={t('importPlaces.title')} />}
      footer={
        <Button
          label={t('importPlaces.chooseFile')}
          icon={faFileImport}
          isBusy={isReading}
          onPress={onPickFile}
        />
      }
    >
      <View style={styles.heading}>
        <IconCircle icon={icon} tone={tone} size={64} />
        <Text role="heading" variant="title" align="center">
          {t(`importPlaces.sources.${id}.heading`)}
        </Text>
      </View>
      <Card role="list" style={styles.directions}>
        {DIRECTION_KEYS.map((key, index) => (
          <View key={key} role="listitem" style={styles.direction}>
            <Text variant="section" color="primary" isTabular>
              {index + 1}
            </Text>
            <Text style={styles.directionText}>
              {t(`importPlaces.sources.${id}.${key}`)}
            </Text>
          </View>
        ))}
      </Card>
      {id === 'google' && (
        <Button
          label={t('importPlaces.openTakeout')}
          icon={faArrowUpRightFromSquare}
          variant="neutral"
          onPress={() => openUrl(TAKEOUT_URL)}
        />
      )}
      <Banner
        title={t(`importPlaces.sources.${id}.tipTitle`)}
        message={t(`importPlaces.sources.${id}.tip`)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: {
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  directions: { gap: SPACING.lg },
  direction: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.md },
  directionText: { flex: 1, minWidth: 0 },
});
