import axios from 'axios';
import { parse } from 'node-html-parser';

export const IRS_LISTING_URL =
  'https://www.irs.gov/statistics/soi-tax-stats-annual-extract-of-tax-exempt-organization-financial-data';
export const PATIENCE_MS = 60_000;

const YEARS_KEPT = 3;

// The names drift from year to year: 23eoextract990.zip, 23eoextractez.zip, 24eoextract990EZ.zip.
const EXTRACT_NAME = /\/(\d\d)eo(?:fin)?extract[-_]?(?:990)?[-_]?(ez|pf)?\.zip$/i;

export type Form = '990' | '990-EZ' | '990-PF';

export interface Extract {
  /** The year in which the IRS processed these returns. */
  year: number;
  form: Form;
  url: string;
}

/** The newest years' files, as the listing page links them. Links to other sites are not followed. */
export async function listExtracts(listingUrl: string, signal: AbortSignal): Promise<Extract[]> {
  const { data } = await axios.get<string>(listingUrl, {
    responseType: 'text',
    timeout: PATIENCE_MS,
    signal,
  });
  const extracts = new Map<string, Extract>();
  for (const link of parse(data).querySelectorAll('a[href]')) {
    const url = URL.parse(link.getAttribute('href')!, listingUrl);
    const name = url?.origin === new URL(listingUrl).origin && EXTRACT_NAME.exec(url.pathname);
    if (!name) continue;
    const form = (name[2] ? `990-${name[2].toUpperCase()}` : '990') as Form;
    extracts.set(name[1] + form, { year: 2000 + Number(name[1]), form, url: url.href });
  }
  if (extracts.size === 0) throw new Error('the page links to no extract');
  const years = [...new Set([...extracts.values()].map(({ year }) => year))].sort((a, b) => b - a);
  return [...extracts.values()].filter(({ year }) => years.indexOf(year) < YEARS_KEPT);
}
