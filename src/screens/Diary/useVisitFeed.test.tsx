import { act, renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { advanceTime } from '../../../test/advanceTime';
import { seedPlace, seedVisit } from '../../../test/seed';
import { openTestDiary, type TestDiary } from '../../../test/testDiary';
import { VISIT_PAGE_SIZE } from '../../storage/repositories/visitPages';
import { DiaryContext } from '../../store/DiaryContext';
import { useVisitFeed } from './useVisitFeed';

let diary: TestDiary;
let placeId: string;

beforeEach(async () => {
  diary = await openTestDiary();
  placeId = await seedPlace(diary, 'Alder');
  for (let count = 0; count <= VISIT_PAGE_SIZE; count++) {
    await seedVisit(diary, placeId);
  }
});

function Wrapper({ children }: { children: ReactNode }) {
  return <DiaryContext value={diary}>{children}</DiaryContext>;
}

const flushUpdates = () => advanceTime(0);

async function renderFeed() {
  const { result } = renderHook(() => useVisitFeed(''), { wrapper: Wrapper });
  await flushUpdates();
  return result;
}

it('loads one page at first', async () => {
  const feed = await renderFeed();

  expect(feed.current.loaded?.visits).toHaveLength(VISIT_PAGE_SIZE);
});

it('appends the next page', async () => {
  const feed = await renderFeed();

  feed.current.loadMore();
  await flushUpdates();

  expect(feed.current.loaded?.visits).toHaveLength(VISIT_PAGE_SIZE + 1);
});

it('reloads every loaded page after a visit is saved', async () => {
  const feed = await renderFeed();
  feed.current.loadMore();
  await flushUpdates();

  await act(() => seedVisit(diary, placeId));
  await flushUpdates();

  expect(feed.current.loaded?.visits).toHaveLength(VISIT_PAGE_SIZE + 2);
});

it('recovers from a failed read on retry', async () => {
  jest
    .spyOn(diary.database, 'runExclusive')
    .mockRejectedValueOnce(new Error('disk I/O error'));
  const feed = await renderFeed();
  expect(feed.current.hasFailed).toBe(true);

  feed.current.retry();
  await flushUpdates();

  expect(feed.current.hasFailed).toBe(false);
});
