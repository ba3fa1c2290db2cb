import { faLink } from '@fortawesome/free-solid-svg-icons/faLink';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { PageHeader } from '../../components/PageHeader';
import { RecyclingList } from '../../components/RecyclingList';
import { Screen } from '../../components/Screen';
import { SettingsButton } from '../../components/SettingsButton';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useLargeText } from '../../hooks/useLargeText';
import { useListNamePrompt } from '../../hooks/useListNamePrompt';
import { usePasteListLink } from '../../hooks/usePasteListLink';
import type { TabScreenProps } from '../../navigation/types';
import { createList } from '../../store/actions/lists';
import { useDiary, useDiaryState } from '../../store/DiaryContext';
import { GUTTER, SPACING } from '../../theme/tokens';
import { LIST_CARD_MARGIN, ListCard } from './ListCard';

export function ListsScreen({ navigation }: TabScreenProps<'Lists'>) {
  const { t } = useTranslation();
  const diary = useDiary();
  const bottomInset = useBottomInset();
  const isLargeText = useLargeText();
  const lists = useDiaryState(state => state.lists);
  const newestFirst = useMemo(() => [...lists].reverse(), [lists]);

  const openList = (listId: string) =>
    navigation.navigate('ListDetail', { listId });
  const promptNewList = useListNamePrompt(async name =>
    openList(await createList(diary, name)),
  );
  const promptLink = usePasteListLink(text =>
    navigation.navigate('ImportList', { text }),
  );

  const header = (
    <PageHeader title={t('common.tabs.lists')}>
      <IconButton
        icon={faPlus}
        label={t('lists.newList')}
        onPress={promptNewList}
      />
      <SettingsButton />
    </PageHeader>
  );

  if (lists.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          title={t('lists.empty.title')}
          message={t('lists.empty.message')}
          action={{ label: t('lists.create'), onPress: promptNewList }}
          secondaryAction={{
            label: t('lists.paste.title'),
            onPress: promptLink,
          }}
        />
      </Screen>
    );
  }
  return (
    <Screen header={header} layout="fixed">
      <RecyclingList
        data={newestFirst}
        numColumns={isLargeText ? 1 : 2}
        keyExtractor={list => list.id}
        renderItem={({ item }) => <ListCard list={item} onOpen={openList} />}
        contentContainerStyle={{
          paddingHorizontal: GUTTER - LIST_CARD_MARGIN,
          paddingBottom: bottomInset + SPACING.xl,
        }}
        ListFooterComponent={
          <Card padding="rows" style={styles.pasteCard}>
            <ListRow
              label={t('lists.paste.title')}
              description={t('lists.paste.description')}
              leading={<IconCircle icon={faLink} tone="primary" />}
              onPress={promptLink}
            />
          </Card>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  pasteCard: { margin: LIST_CARD_MARGIN, paddingVertical: SPACING.xs },
});
