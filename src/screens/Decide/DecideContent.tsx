import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { LoadingState } from '../../components/LoadingState';
import { PositionErrorBanner } from '../../components/PositionErrorBanner';
import { SegmentedControl } from '../../components/SegmentedControl';
import { DECIDE_MODES, type DecideFilters } from '../../domain/decide/filters';
import { FilterChips } from './filters/FilterChips';
import { MoodMeaning } from './filters/MoodMeaning';
import { MoodPicker } from './filters/MoodPicker';
import { useDecideContext } from './hooks/useDecideContext';
import { useDecideFilters } from './hooks/useDecideFilters';
import { useDevicePosition } from './hooks/useDevicePosition';
import { Results } from './results/Results';

export function DecideContent() {
  const { t } = useTranslation();
  const { filters, updateFilters } = useDecideFilters();
  const { position, positionError, requestPosition } = useDevicePosition();
  const context = useDecideContext(position);

  function changeFilters(changes: Partial<DecideFilters>) {
    updateFilters(changes);
    if (typeof changes.area === 'number' && !position) {
      requestPosition();
    }
  }

  function renderOutcome() {
    if (typeof filters.area !== 'number' || position) {
      return (
        <Results filters={filters} context={context} onChange={changeFilters} />
      );
    }
    if (!positionError) {
      return <LoadingState message={t('decide.area.locating')} />;
    }
    return (
      <>
        <PositionErrorBanner error={positionError} onRetry={requestPosition} />
        <Button
          label={t('decide.widen.relax.area')}
          variant="tinted"
          onPress={() => changeFilters({ area: null })}
        />
      </>
    );
  }

  return (
    <>
      <SegmentedControl
        label={t('decide.modeLabel')}
        options={DECIDE_MODES.map(mode => ({
          value: mode,
          label: t(`decide.mode.${mode}`),
        }))}
        value={filters.mode}
        onChange={mode => changeFilters({ mode })}
      />
      <MoodPicker
        mood={filters.mood}
        onChange={mood => changeFilters({ mood })}
      />
      {filters.mood && <MoodMeaning key={filters.mood} mood={filters.mood} />}
      <FilterChips filters={filters} onChange={changeFilters} />
      {renderOutcome()}
    </>
  );
}
