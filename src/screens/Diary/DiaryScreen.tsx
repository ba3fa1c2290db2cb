import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { PageHeader } from '../../components/PageHeader';
import { Screen } from '../../components/Screen';
import { SettingsButton } from '../../components/SettingsButton';
import { TabStrip } from '../../components/TabStrip';
import { NO_RANKING_FILTER, RankingTab } from './RankingTab';
import { DiarySearch } from './search/DiarySearch';
import { VisitsTab } from './VisitsTab';
import { WantTab, type WantSortOrder } from './WantTab';

const TABS = ['ranking', 'want', 'visits'] as const;

export function DiaryScreen() {
  const { t } = useTranslation();
  const [tab, setTab] = useState<(typeof TABS)[number]>('ranking');
  const [isSearching, setIsSearching] = useState(false);
  // Held here so that they outlast a change of tab and a search.
  const [filter, setFilter] = useState(NO_RANKING_FILTER);
  const [sortOrder, setSortOrder] = useState<WantSortOrder>('dateAdded');

  if (isSearching) {
    return <DiarySearch onClose={() => setIsSearching(false)} />;
  }
  return (
    <Screen
      layout="fixed"
      header={
        <PageHeader title={t('common.tabs.diary')}>
          <IconButton
            icon={faMagnifyingGlass}
            label={t('diary.search.open')}
            onPress={() => setIsSearching(true)}
          />
          <SettingsButton />
        </PageHeader>
      }
    >
      <TabStrip
        tabs={TABS.map(value => ({ value, label: t(`diary.tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      {tab === 'ranking' && (
        <RankingTab filter={filter} onFilterChange={setFilter} />
      )}
      {tab === 'want' && (
        <WantTab sortOrder={sortOrder} onSortOrderChange={setSortOrder} />
      )}
      {tab === 'visits' && <VisitsTab />}
    </Screen>
  );
}
