import { faArrowUpFromBracket } from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import { faCloud } from '@fortawesome/free-solid-svg-icons/faCloud';
import { faCreditCard } from '@fortawesome/free-solid-svg-icons/faCreditCard';
import { faImages } from '@fortawesome/free-solid-svg-icons/faImages';
import { faLocationArrow } from '@fortawesome/free-solid-svg-icons/faLocationArrow';
import { faMap } from '@fortawesome/free-solid-svg-icons/faMap';
import { faShieldHalved } from '@fortawesome/free-solid-svg-icons/faShieldHalved';
import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from '../../components/Divider';
import { ExternalLinkRow } from '../../components/ExternalLinkRow';
import { IconCircle } from '../../components/IconCircle';
import { NavigationHeader } from '../../components/NavigationHeader';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { TopicCard } from '../../components/TopicCard';
import {
  MAP_PRIVACY_POLICY_URL,
  MAP_TERMS_URL,
} from '../../domain/mapProvider';
import { useStorefront } from '../../hooks/useStorefront';
import { useServices } from '../../services/ServicesContext';
import { SPACING } from '../../theme/tokens';

const TOPICS = [
  { name: 'location', icon: faLocationArrow },
  { name: 'photos', icon: faImages },
  { name: 'sharing', icon: faArrowUpFromBracket },
  { name: 'purchases', icon: faCreditCard },
  { name: 'deletion', icon: faTrashCan },
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();
  const { platform } = useServices();
  const { storeName } = useStorefront();
  return (
    <Screen header={<NavigationHeader title={t('settings.privacy.title')} />}>
      <View style={styles.hero}>
        <IconCircle icon={faShieldHalved} tone="been" size={72} />
        <Text role="heading" variant="title" align="center">
          {t('settings.privacy.headline')}
        </Text>
        <Text variant="callout" color="muted" align="center">
          {t('settings.privacy.subtitle')}
        </Text>
      </View>
      <TopicCard
        icon={faMap}
        title={t('settings.privacy.map.title')}
        message={t('settings.privacy.map.message')}
      >
        <View style={styles.links}>
          <Divider />
          <ExternalLinkRow
            label={t('settings.privacy.map.terms')}
            url={MAP_TERMS_URL}
          />
          <Divider />
          <ExternalLinkRow
            label={t('settings.privacy.map.policy')}
            url={MAP_PRIVACY_POLICY_URL}
          />
        </View>
      </TopicCard>
      <TopicCard
        icon={faCloud}
        title={t('settings.privacy.backups.title')}
        message={t(`settings.privacy.backups.${platform}`)}
      />
      {TOPICS.map(({ name, icon }) => (
        <TopicCard
          key={name}
          icon={icon}
          title={t(`settings.privacy.${name}.title`)}
          message={t(`settings.privacy.${name}.message`, { storeName })}
        />
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.sm },
  links: { marginTop: SPACING.sm },
});
