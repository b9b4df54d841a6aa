import type { Filing } from '../../models/taxTables';
import type { Form } from './listing';
import { readZippedCsv } from './zippedCsv';

type Columns = Record<keyof Filing, number[]>;

/** Where a field has two columns, the first that is not empty gives it. */
const COLUMN_NAMES: Record<Form, Record<Exclude<keyof Filing, 'ein'>, string[]>> = {
  '990': {
    period: ['tax_pd'],
    totalRevenue: ['totrevenue'],
    totalExpenses: ['totfuncexpns'],
    netAssets: ['totnetassetend'],
  },
  '990-EZ': {
    period: ['taxpd'],
    totalRevenue: ['totrevnue'],
    totalExpenses: ['totexpns'],
    netAssets: ['totnetassetsend', 'networthend'],
  },
  '990-PF': {
    period: ['TAX_PRD'],
    totalRevenue: ['TOTRCPTPERBKS'],
    totalExpenses: ['TOTEXPNSPBKS'],
    netAssets: ['TFUNDNWORTH'],
  },
};

// A stray row must not keep a third of a million others out, but more than a few mean that the format has changed.
const UNREADABLE_SHARE_ALLOWED = 0.001;

function findColumns(header: string[], form: Form): Columns {
  const names = header.map((name) => name.trim().toLowerCase());
  const found = Object.entries({ ein: ['EIN'], ...COLUMN_NAMES[form] }).map(([field, candidates]) => {
    const positions = candidates.map((name) => names.indexOf(name.toLowerCase())).filter((at) => at >= 0);
    if (positions.length === 0) throw new Error(`it has no column ${candidates.join(' or ')}`);
    return [field, positions];
  });
  return Object.fromEntries(found) as Columns;
}

function toFiling(row: string[], columns: Columns): Filing | undefined {
  const cell = (field: keyof Filing): string =>
    columns[field].map((at) => row[at]?.trim()).find(Boolean) ?? '';
  const amounts = [cell('totalRevenue'), cell('totalExpenses'), cell('netAssets')];
  const isReadable =
    Object.values(columns).every(([at]) => at! < row.length) &&
    /^\d{1,9}$/.test(cell('ein')) &&
    /^(19|20)\d\d(0[1-9]|1[0-2])$/.test(cell('period')) &&
    amounts.every((amount) => /^(-?\d{1,15}(\.0{1,2})?)?$/.test(amount));
  if (!isReadable) return undefined;
  // An empty cell is not zero, and some files drop the EIN's leading zero.
  const [totalRevenue = null, totalExpenses = null, netAssets = null] = amounts.map((amount) =>
    amount ? Number(amount) : null,
  );
  return {
    ein: cell('ein').padStart(9, '0'),
    period: Number(cell('period')),
    totalRevenue,
    totalExpenses,
    netAssets,
  };
}

export async function* readFilings(
  file: string,
  form: Form,
  onSkipped: (note: string) => void,
): AsyncGenerator<Filing> {
  let columns: Columns | undefined;
  let [rowNumber, read, unreadable, firstUnreadable] = [0, 0, 0, 0];
  for await (const row of readZippedCsv(file)) {
    rowNumber++;
    if (row.every((cell) => cell.trim() === '')) continue;
    if (!columns) {
      columns = findColumns(row, form);
      continue;
    }
    const filing = toFiling(row, columns);
    if (filing) {
      read++;
      yield filing;
    } else if (unreadable++ === 0) firstUnreadable = rowNumber;
  }
  if (!columns) throw new Error('its CSV is empty');
  const note = `${unreadable} of its rows have an unreadable EIN, period or amount, the first being row ${firstUnreadable}`;
  if (unreadable > read * UNREADABLE_SHARE_ALLOWED) throw new Error(note);
  if (unreadable > 0) onSkipped(note);
}
