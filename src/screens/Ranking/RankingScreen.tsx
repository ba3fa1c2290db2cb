import { Screen } from '../../components/Screen';
import type { RootScreenProps } from '../../navigation/types';
import { PlaceRanking } from './PlaceRanking';
import { useRankingQueue } from './useRankingQueue';

export function RankingScreen({ route }: RootScreenProps<'Ranking'>) {
  const { place, queue } = useRankingQueue(route.params.placeIds);
  if (!place) {
    return <Screen>{null}</Screen>;
  }
  return <PlaceRanking key={place.id} place={place} queue={queue} />;
}
