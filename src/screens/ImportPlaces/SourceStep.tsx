import { faBoxArchive } from '@fortawesome/free-solid-svg-icons/faBoxArchive';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { NavigationHeader } from '../../components/NavigationHeader';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useLargeText } from '../../hooks/useLargeText';
import { SPACING } from '../../theme/tokens';
import { IMPORT_SOURCES, type ImportSource } from './sources';

interface SourceStepProps {
  isReading: boolean;
  onPickFile: () => void;
  onSelect: (source: ImportSource) => void;
  onOpenBackup: () => void;
}

export function SourceStep({
  isReading,
  onPickFile,
  onSelect,
  onOpenBackup,
}: SourceStepProps) {
  const { t } = useTranslation();
  const isLargeText = useLargeText();
  return (
    <Screen
      header={<NavigationHeader title={t('importPlaces.title')} />}
      footer={
        <Button
          label={t('importPlaces.haveFile')}
          variant="tinted"
          isBusy={isReading}
          onPress={onPickFile}
        />
      }
    >
      <View style={styles.introduction}>
        <Text role="heading" variant="title">
          {t('importPlaces.heading')}
        </Text>
        <Text variant="callout" color="muted">
          {t('importPlaces.introduction')}
        </Text>
      </View>
      <Card padding="rows">
        {IMPORT_SOURCES.map((source, index) => (
          <Fragment key={source.id}>
            {index > 0 && <Divider />}
            <View style={styles.row}>
              <ListRow
                label={t(`importPlaces.sources.${source.id}.name`)}
                description={t(`importPlaces.sources.${source.id}.description`)}
                leading={
                  !isLargeText && (
                    <IconCircle icon={source.icon} tone={source.tone} />
                  )
                }
                onPress={() => onSelect(source)}
              />
            </View>
          </Fragment>
        ))}
        <Divider />
        <View style={styles.row}>
          <ListRow
            label={t('importPlaces.backup.name')}
            description={t('importPlaces.backup.description')}
            leading={!isLargeText && <IconCircle icon={faBoxArchive} />}
            onPress={onOpenBackup}
          />
        </View>
      </Card>
      <Text variant="caption" color="muted" align="center">
        {t('importPlaces.privacy')}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: SPACING.xs, paddingTop: SPACING.md },
  row: { paddingVertical: SPACING.xs },
});
