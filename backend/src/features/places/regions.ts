import { searchWords } from '@barrel/domain/values/search-text';

export interface Region {
  /** What replies call it. */
  label: string;
  name: string;
  country: string;
}

/** GeoNames numbers Canada's provinces. */
const PROVINCES: Record<string, string> = {
  'CA.01': 'AB',
  'CA.02': 'BC',
  'CA.03': 'MB',
  'CA.04': 'NB',
  'CA.05': 'NL',
  'CA.07': 'NS',
  'CA.08': 'ON',
  'CA.09': 'PE',
  'CA.10': 'QC',
  'CA.11': 'SK',
  'CA.12': 'YT',
  'CA.13': 'NT',
  'CA.14': 'NU',
};
const ALSO_WRITTEN: Record<string, string[]> = {
  AB: ['Alta'],
  PE: ['PEI'],
  NT: ['NWT'],
  FL: ['Fla'],
  'New South Wales': ['NSW'],
  Queensland: ['QLD'],
  US: ['US', 'USA'],
  GB: ['UK'],
};
const countryNames = new Intl.DisplayNames('en', { type: 'region' });

export function regionOf(country: string, admin1: string, names: Map<string, string>): Region {
  const code = `${country}.${admin1}`;
  const name = names.get(code) ?? '';
  return { label: country === 'US' ? admin1 : (PROVINCES[code] ?? name), name, country };
}

/** Whatever may follow a town's name, run together: `tx`, `texas`, `texasusa`, `unitedstates`. */
export function spellingsOf({ label, name, country }: Region): string[] {
  const regions = [label, name, ...(ALSO_WRITTEN[label] ?? [])];
  const countries = [countryNames.of(country) ?? '', ...(ALSO_WRITTEN[country] ?? [])];
  // A country's code alone is left out: "Salem, IN" is not in India.
  const both = regions.flatMap((region) => [...countries, country].map((each) => region + each));
  return [...regions, ...countries, ...both].map((text) => searchWords(text).join(''));
}
