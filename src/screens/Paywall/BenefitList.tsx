import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { RaisedCard } from '../../components/RaisedCard';
import { SectionHeader } from '../../components/SectionHeader';
import { PRO_FEATURES, type ProFeature } from '../../domain/entitlement';
import { SPACING } from '../../theme/tokens';
import { FEATURE_ICONS, FEATURE_VALUES } from './featureContent';

interface BenefitListProps {
  firstFeature: ProFeature | undefined;
}

export function BenefitList({ firstFeature }: BenefitListProps) {
  const { t } = useTranslation();
  const features = new Set(
    firstFeature ? [firstFeature, ...PRO_FEATURES] : PRO_FEATURES,
  );
  return (
    <RaisedCard>
      <SectionHeader
        title={t('paywall.benefitsTitle')}
        size="small"
        style={styles.title}
      />
      {[...features].map(feature => (
        <ListRow
          key={feature}
          leading={
            <IconCircle icon={FEATURE_ICONS[feature]} tone="pro" size={36} />
          }
          label={t(`paywall.features.${feature}.label`)}
          description={t(
            `paywall.features.${feature}.description`,
            FEATURE_VALUES,
          )}
        />
      ))}
    </RaisedCard>
  );
}

const styles = StyleSheet.create({
  title: { marginBottom: SPACING.xs },
});
