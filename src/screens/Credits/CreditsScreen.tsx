import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppIconImage } from '../../components/AppIconImage';
import { NavigationHeader } from '../../components/NavigationHeader';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { TopicCard } from '../../components/TopicCard';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useDiaryState } from '../../store/DiaryContext';
import { SPACING } from '../../theme/tokens';
import { CREDITS } from './credits';

export function CreditsScreen() {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const appIconName = useDiaryState(state => state.settings.icon);
  return (
    <Screen header={<NavigationHeader title={t('settings.credits.title')} />}>
      <View style={styles.hero}>
        <AppIconImage name={appIconName} size={72} />
        <Text variant="title">{t('common.appName')}</Text>
        <Text variant="callout" color="muted" align="center">
          {t('settings.credits.subtitle')}
        </Text>
      </View>
      {CREDITS.map(({ id, icon, websiteUrl, licenseUrl }) => {
        const name = t(`settings.credits.${id}.name`);
        const license = t(`settings.credits.${id}.license`);
        return (
          <TopicCard
            key={id}
            icon={icon}
            title={name}
            message={t(`settings.credits.${id}.description`)}
          >
            <View style={styles.links}>
              <TextButton
                label={t('settings.credits.website')}
                aria-label={t('settings.credits.websiteOf', { name })}
                onPress={() => openUrl(websiteUrl)}
              />
              <TextButton
                label={license}
                aria-label={t('settings.credits.licenseOf', { name, license })}
                onPress={() => openUrl(licenseUrl)}
              />
            </View>
          </TopicCard>
        );
      })}
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.sm },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.xl,
    marginTop: -SPACING.sm,
  },
});
