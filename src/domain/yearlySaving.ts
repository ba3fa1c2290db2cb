import { MONTHS_PER_YEAR } from './calendar';

/** The yearly plan's saving over twelve monthly payments, rounded down. Null if it is under 1%. */
export function getYearlySavingPercent(
  monthlyPriceMicros: number,
  yearlyPriceMicros: number,
): number | null {
  const fullPriceMicros = monthlyPriceMicros * MONTHS_PER_YEAR;
  const percent = Math.floor(
    (100 * (fullPriceMicros - yearlyPriceMicros)) / fullPriceMicros,
  );
  return percent >= 1 ? percent : null;
}
