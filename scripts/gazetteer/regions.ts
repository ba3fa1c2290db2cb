import { toAreaKey } from '../../src/storage/gazetteer/format';
import type { SourceRecord, Sources } from './sources';

/** Abbreviations that people type and that differ from the ISO 3166 code. */
const COUNTRY_ABBREVIATIONS: Record<string, string> = {
  AE: 'UAE',
  GB: 'UK',
  US: 'USA',
};

const countryDisplayNames = new Intl.DisplayNames('en', { type: 'region' });

interface Region {
  description: string;
  /** The distinct words that qualify a name in a query. */
  regionKey: string;
}

/** Describes the parent city or the first-level division of `record`, and its country. */
export function getRegion(
  record: SourceRecord,
  parentCity: SourceRecord | undefined,
  sources: Sources,
): Region {
  const { countryCode, admin1Code } = parentCity ?? record;
  const admin1Name = sources.admin1Names.get(`${countryCode}.${admin1Code}`);
  const countryName =
    sources.countryNames.get(countryCode) ??
    countryDisplayNames.of(countryCode);
  const qualifiers = [
    parentCity?.name,
    admin1Name,
    // In the United States, the code is the state's postal abbreviation.
    countryCode === 'US' ? admin1Code : '',
    countryName,
    COUNTRY_ABBREVIATIONS[countryCode],
  ];
  const descriptionParts = new Set([
    parentCity?.name ?? admin1Name,
    countryName,
  ]);
  return {
    description: [...descriptionParts].filter(Boolean).join(', '),
    regionKey: [...new Set(toAreaKey(qualifiers.join(' ')).split(' '))].join(
      ' ',
    ),
  };
}
