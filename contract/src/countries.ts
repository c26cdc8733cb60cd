import names from 'countries-list/minimal/countries.en.min.json'

/** English names by ISO 3166-1 alpha-2 code. */
export const countryNames: Record<string, string> = names
