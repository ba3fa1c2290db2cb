import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { Screen } from '../../components/Screen';
import type { RootScreenProps } from '../../navigation/types';
import { useDiaryState } from '../../store/DiaryContext';
import { ListContent } from './ListContent';

export function ListDetailScreen({
  navigation,
  route,
}: RootScreenProps<'ListDetail'>) {
  const list = useDiaryState(state =>
    state.lists.find(({ id }) => id === route.params.listId),
  );
  const isDeleted = !list;

  useFocusEffect(
    useCallback(() => {
      if (isDeleted) {
        navigation.goBack();
      }
    }, [isDeleted, navigation]),
  );

  return list ? (
    <ListContent key={list.id} list={list} />
  ) : (
    <Screen>{null}</Screen>
  );
}
