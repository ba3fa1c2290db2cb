import { useTranslation } from 'react-i18next';
import { TabStrip } from '../../../components/TabStrip';
import type { Place } from '../../../domain/place';

export type DetailTab = 'visits' | 'dishes' | 'about';

/** A Want place without visits has content only under About. */
export function getDefaultTab(place: Place): DetailTab {
  return place.status === 'want' && place.visitCount === 0 ? 'about' : 'visits';
}

interface DetailTabsProps {
  visitCount: number;
  value: DetailTab;
  onChange: (tab: DetailTab) => void;
}

export function DetailTabs({ visitCount, value, onChange }: DetailTabsProps) {
  const { t } = useTranslation();
  const visitsLabel =
    visitCount > 0
      ? t('placeDetail.tabs.visitsWithCount', { count: visitCount })
      : t('placeDetail.tabs.visits');
  return (
    <TabStrip
      tabs={[
        { value: 'visits', label: visitsLabel },
        { value: 'dishes', label: t('placeDetail.tabs.dishes') },
        { value: 'about', label: t('placeDetail.tabs.about') },
      ]}
      value={value}
      onChange={onChange}
    />
  );
}
