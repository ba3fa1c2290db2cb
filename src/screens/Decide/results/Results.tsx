import { faShuffle } from '@fortawesome/free-solid-svg-icons/faShuffle';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { SectionHeader } from '../../../components/SectionHeader';
import { SUGGESTION_COUNT } from '../../../domain/decide/drawSuggestions';
import type {
  DecideContext,
  DecideFilters,
} from '../../../domain/decide/filters';
import { useToast } from '../../../hooks/useToast';
import { useServices } from '../../../services/ServicesContext';
import { SPACING } from '../../../theme/tokens';
import { useSuggestions } from '../hooks/useSuggestions';
import { SuggestionCard } from './SuggestionCard';
import { WidenFilters } from './WidenFilters';

const EVENING_START_HOUR = 16;

interface ResultsProps {
  filters: DecideFilters;
  context: DecideContext;
  onChange: (changes: Partial<DecideFilters>) => void;
}

export function Results({ filters, context, onChange }: ResultsProps) {
  const { t } = useTranslation();
  const { clock, haptics } = useServices();
  const { showToast } = useToast();
  const { suggestions, matchCount, shuffle } = useSuggestions(filters, context);
  const hasEnoughMatches = matchCount >= SUGGESTION_COUNT;
  const timeOfDay =
    clock.now().getHours() >= EVENING_START_HOUR ? 'tonight' : 'today';

  function handleShuffle() {
    haptics.trigger('selection');
    if (shuffle()) {
      AccessibilityInfo.announceForAccessibility(t('decide.results.shuffled'));
      return;
    }
    showToast(
      t(
        matchCount > SUGGESTION_COUNT
          ? 'decide.results.othersAreRecent'
          : 'decide.results.noOthers',
      ),
      { tone: 'info' },
    );
  }

  return (
    <View style={styles.results}>
      {matchCount === 0 ? (
        <SectionHeader title={t('decide.results.none')} />
      ) : (
        <>
          <SectionHeader
            title={t(`decide.results.${hasEnoughMatches ? timeOfDay : 'few'}`)}
            detail={
              hasEnoughMatches
                ? t('decide.results.matchCount', { count: matchCount })
                : undefined
            }
          />
          <View
            role="list"
            aria-label={t('decide.results.label')}
            style={styles.results}
          >
            {suggestions.map(suggestion => (
              <SuggestionCard
                key={suggestion.place.id}
                {...suggestion}
                position={context.position}
              />
            ))}
          </View>
        </>
      )}
      {hasEnoughMatches ? (
        <Button
          label={t('decide.results.shuffle')}
          icon={faShuffle}
          variant="tinted"
          onPress={handleShuffle}
        />
      ) : (
        <WidenFilters filters={filters} context={context} onChange={onChange} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  results: { gap: SPACING.sm + 2 },
});
