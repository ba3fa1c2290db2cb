import { Screen } from '../../components/Screen';
import { useGoBackWhen } from '../../hooks/useGoBackWhen';
import type { RootScreenProps } from '../../navigation/types';
import { useDiaryState } from '../../store/DiaryContext';
import { ListContent } from './ListContent';

export function ListDetailScreen({ route }: RootScreenProps<'ListDetail'>) {
  const list = useDiaryState(state =>
    state.lists.find(({ id }) => id === route.params.listId),
  );
  useGoBackWhen(!list);

  return list ? (
    <ListContent key={list.id} list={list} />
  ) : (
    <Screen>{null}</Screen>
  );
}
