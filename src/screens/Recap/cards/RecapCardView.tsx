import { memo } from 'react';
import type { RecapCard } from '../../../domain/recap';
import { RECAP_PALETTES } from '../../../theme/recapColors';
import { ThemeProvider } from '../../../theme/ThemeProvider';
import { BestMonthCard } from './BestMonthCard';
import { NewPlacesCard } from './NewPlacesCard';
import { TopCompanionCard } from './TopCompanionCard';
import { TopCuisineCard } from './TopCuisineCard';
import { TopPlaceCard } from './TopPlaceCard';
import { VisitsCard } from './VisitsCard';

function renderCard(card: RecapCard, year: number) {
  switch (card.kind) {
    case 'visits':
      return <VisitsCard card={card} year={year} />;
    case 'newPlaces':
      return <NewPlacesCard card={card} year={year} />;
    case 'topPlace':
      return <TopPlaceCard card={card} year={year} />;
    case 'topCuisine':
      return <TopCuisineCard card={card} year={year} />;
    case 'topCompanion':
      return <TopCompanionCard card={card} year={year} />;
    case 'bestMonth':
      return <BestMonthCard card={card} year={year} />;
  }
}

interface RecapCardViewProps {
  card: RecapCard;
  year: number;
}

export const RecapCardView = memo(function RecapCardContent({
  card,
  year,
}: RecapCardViewProps) {
  return (
    <ThemeProvider scheme={RECAP_PALETTES[card.kind].scheme}>
      {renderCard(card, year)}
    </ThemeProvider>
  );
});
