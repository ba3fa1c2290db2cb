import { faArrowUpRightFromSquare } from '@fortawesome/free-solid-svg-icons/faArrowUpRightFromSquare';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { Place } from '../../../domain/place';
import { parseLink } from '../../../domain/sharing/link';
import { toVisitDate } from '../../../domain/visitDate';
import { useFormatters } from '../../../hooks/useFormatters';
import { useOpenUrl } from '../../../hooks/useOpenUrl';
import { formatPrice } from '../../../i18n/placeFormatters';
import { useDiaryState } from '../../../store/DiaryContext';
import { SPACING } from '../../../theme/tokens';

interface FactProps {
  label: string;
  value: string | null;
  explanation?: string | null;
}

function Fact({ label, value, explanation }: FactProps) {
  const { t } = useTranslation();
  return (
    <View accessible style={styles.fact}>
      <Text variant="callout" color="muted">
        {label}
      </Text>
      <Text
        variant="callout"
        weight="medium"
        align="right"
        style={styles.wrappingValue}
      >
        {value ?? t('placeDetail.about.noValue')}
      </Text>
      {explanation ? (
        <Text variant="caption" color="muted" style={styles.explanation}>
          {explanation}
        </Text>
      ) : null}
    </View>
  );
}

/** Draws nothing unless `url` is a web or geo link, since a restored backup can hold any text. */
function SourceLink({ url }: { url: string }) {
  const { t } = useTranslation();
  const openUrl = useOpenUrl(t('placeDetail.about.sourceFailed'));
  const link = parseLink(url);
  if (!link) {
    return null;
  }
  return (
    <>
      <Divider />
      <Touchable role="link" onPress={() => openUrl(url)} style={styles.fact}>
        <Text variant="callout" color="muted">
          {t('placeDetail.about.source')}
        </Text>
        <View style={styles.link}>
          <Text
            variant="callout"
            weight="medium"
            color="primary"
            style={styles.value}
          >
            {link.isGeoUri
              ? t('placeDetail.about.sourceFallback')
              : link.host.replace(/^www\./, '')}
          </Text>
          <Icon icon={faArrowUpRightFromSquare} size={12} color="primary" />
        </View>
      </Touchable>
    </>
  );
}

interface FactsCardProps {
  place: Place;
}

export function FactsCard({ place }: FactsCardProps) {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  const isOnline = useDiaryState(state => state.isOnline);

  function explainMissingArea() {
    if (!place.location) {
      return t('placeDetail.about.areaNeedsPin');
    }
    return isOnline ? null : t('placeDetail.about.areaOffline');
  }

  return (
    <Card padding="rows">
      <Fact
        label={t('placeDetail.about.area')}
        value={place.areaName}
        explanation={place.areaName === null ? explainMissingArea() : null}
      />
      <Divider />
      <Fact
        label={t('placeDetail.about.category')}
        value={t(`common.category.${place.category}`)}
      />
      {place.cuisines.length > 0 && (
        <>
          <Divider />
          <Fact
            label={t('placeDetail.about.cuisine', {
              count: place.cuisines.length,
            })}
            value={place.cuisines.join(', ')}
          />
        </>
      )}
      {place.price !== null && (
        <>
          <Divider />
          <Fact
            label={t('placeDetail.about.price')}
            value={formatPrice(place.price)}
          />
        </>
      )}
      {place.sourceUrl !== null && <SourceLink url={place.sourceUrl} />}
      <Divider />
      <Fact
        label={t('placeDetail.about.added')}
        value={formatShortDate(toVisitDate(new Date(place.createdAt)))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.lg,
    rowGap: 2,
    paddingVertical: 13,
  },
  value: { flexShrink: 1 },
  // Moves below the label only when less than this width is left beside it.
  wrappingValue: { flexGrow: 1, flexBasis: '55%' },
  explanation: { width: '100%' },
  link: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
});
