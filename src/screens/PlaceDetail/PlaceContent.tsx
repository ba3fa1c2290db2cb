import { useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { AddToListSheet } from '../../components/AddToListSheet';
import { RecyclingList } from '../../components/RecyclingList';
import type { Place } from '../../domain/place';
import type { Visit } from '../../domain/visit';
import { useBottomInset } from '../../hooks/useBottomInset';
import type { Diary } from '../../store/diary';
import { getPlaceVisits } from '../../store/queries/visits';
import { useVisitQuery } from '../../store/useVisitQuery';
import { SPACING } from '../../theme/tokens';
import { Cover } from './header/Cover';
import { HeaderCard } from './header/HeaderCard';
import { TopBar } from './header/TopBar';
import { useCollapsingHeader } from './header/useCollapsingHeader';
import { PlaceMenu } from './menu/PlaceMenu';
import { AboutTab } from './tabs/AboutTab';
import { DetailTabs, getDefaultTab, type DetailTab } from './tabs/DetailTabs';
import { DishRow } from './tabs/DishRow';
import { createTabRows, type TabRow } from './tabs/tabRows';
import { TabPlaceholder } from './tabs/TabPlaceholder';
import { TimelineEntry } from './tabs/TimelineEntry';

const NO_VISITS: readonly Visit[] = [];

function renderRow({ item: row }: { item: TabRow }) {
  return row.type === 'visit' ? (
    <TimelineEntry visit={row.visit} isLast={row.isLast} />
  ) : (
    <DishRow dish={row.dish} />
  );
}

interface PlaceContentProps {
  place: Place;
}

export function PlaceContent({ place }: PlaceContentProps) {
  const navigation = useNavigation();
  const bottomInset = useBottomInset();
  const listRef = useRef<FlashListRef<TabRow>>(null);
  const header = useCollapsingHeader();
  const [openSheet, setOpenSheet] = useState<'menu' | 'lists' | null>(null);
  const [selectedTab, setSelectedTab] = useState<DetailTab | null>(null);
  const tab = selectedTab ?? getDefaultTab(place);

  const visitQuery = useVisitQuery(
    useCallback((diary: Diary) => getPlaceVisits(diary, place.id), [place.id]),
  );
  const visits = visitQuery.status === 'success' ? visitQuery.data : NO_VISITS;
  const rows = useMemo(() => createTabRows(tab, visits), [tab, visits]);

  function selectTab(nextTab: DetailTab) {
    setSelectedTab(nextTab);
    if (header.areTabsPinned) {
      listRef.current?.scrollToOffset({
        offset: header.pinnedOffset,
        animated: false,
      });
    }
  }

  function logVisit() {
    // The default tab shows the new visit when the editor closes.
    setSelectedTab(null);
    navigation.navigate('VisitEditor', { placeId: place.id });
  }

  const openLists = () => setOpenSheet('lists');
  const closeSheet = () => setOpenSheet(null);
  const tabs = (
    <DetailTabs
      visitCount={place.visitCount}
      value={tab}
      onChange={selectTab}
    />
  );

  return (
    <>
      <TopBar
        place={place}
        isOpaque={header.isCoverHidden}
        hasTitle={header.isNameHidden}
        onMenuPress={() => setOpenSheet('menu')}
      >
        {header.areTabsPinned && tabs}
      </TopBar>
      <RecyclingList
        ref={listRef}
        data={rows}
        renderItem={renderRow}
        keyExtractor={row => row.key}
        getItemType={row => row.type}
        onScroll={header.handleScroll}
        scrollEventThrottle={16}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{
          minHeight: header.minContentHeight,
          paddingBottom: bottomInset + SPACING.xl,
        }}
        ListHeaderComponent={
          <>
            <View onLayout={header.handleLayout}>
              <Cover place={place} visits={visits} />
              <HeaderCard
                place={place}
                onLogVisit={logVisit}
                onAddToList={openLists}
              />
            </View>
            <View collapsable={false} aria-hidden={header.areTabsPinned}>
              {tabs}
            </View>
          </>
        }
        ListEmptyComponent={
          tab === 'about' ? (
            <AboutTab place={place} onAddToList={openLists} />
          ) : (
            <TabPlaceholder
              tab={tab}
              visitQuery={visitQuery}
              onLogVisit={logVisit}
            />
          )
        }
      />
      <PlaceMenu
        place={place}
        isOpen={openSheet === 'menu'}
        onClose={closeSheet}
      />
      <AddToListSheet
        placeId={place.id}
        isOpen={openSheet === 'lists'}
        onClose={closeSheet}
      />
    </>
  );
}
