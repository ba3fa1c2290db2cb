import { act, renderHook } from '@testing-library/react-native';
import { openTestDiary } from '../../test/testDiary';
import type { Place } from '../domain/place';
import type { PlaceSearchResults } from '../services/placeSearch';
import { DiaryContext } from '../store/DiaryContext';
import { usePlaceSearch } from './usePlaceSearch';

const NO_PLACES: Place[] = [];

it('drops results that arrive after the query changed', async () => {
  const diary = await openTestDiary();
  const resolvers = new Map<string, (results: PlaceSearchResults) => void>();
  jest
    .spyOn(diary.placeSearch, 'search')
    .mockImplementation(
      query => new Promise(resolve => resolvers.set(query, resolve)),
    );
  const { result, rerender } = renderHook(
    (query: string) => usePlaceSearch(query, NO_PLACES, null),
    {
      initialProps: 'so',
      wrapper: ({ children }) => (
        <DiaryContext value={diary}>{children}</DiaryContext>
      ),
    },
  );
  rerender('soho');
  const latestResults = { places: [], areas: [] };

  await act(async () => {
    resolvers.get('soho')?.(latestResults);
    resolvers.get('so')?.({ places: [], areas: [] });
    await Promise.resolve();
  });

  expect(result.current).toBe(latestResults);
});
