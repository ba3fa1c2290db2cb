import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { seedPlace } from '../../../test/seed';
import { openTestDiary, type TestDiary } from '../../../test/testDiary';
import { deletePlace } from '../../store/actions/places';
import { DiaryContext } from '../../store/DiaryContext';
import { useRankingQueue } from './useRankingQueue';

const Stack = createNativeStackNavigator();

let diary: TestDiary;

beforeEach(async () => {
  diary = await openTestDiary();
});

function Wrapper({ children }: { children: ReactNode }) {
  return (
    <DiaryContext value={diary}>
      <NavigationContainer>
        <Stack.Navigator>
          <Stack.Screen name="Ranking">{() => children}</Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
    </DiaryContext>
  );
}

const renderQueue = (placeIds: string[]) =>
  renderHook(() => useRankingQueue(placeIds), { wrapper: Wrapper }).result;

it('omits a place that is not Been', async () => {
  const wantId = await seedPlace(diary, 'Alder');
  const beenId = await seedPlace(diary, 'Birch', { status: 'been' });

  expect(renderQueue([wantId, beenId]).current.place?.id).toBe(beenId);
});

it('moves on when the current place is deleted', async () => {
  const firstId = await seedPlace(diary, 'Alder', { status: 'been' });
  const secondId = await seedPlace(diary, 'Birch', { status: 'been' });
  const result = renderQueue([firstId, secondId]);

  await act(() => deletePlace(diary, firstId));

  expect(result.current.place?.id).toBe(secondId);
});
