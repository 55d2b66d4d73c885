import { addDays } from '@household-budget/entities';

export const money = (minor, currency = 'USD') => ({ minor, currency });

const COLUMNS = [
  { label: 'Date', type: 'date' },
  { label: 'Shop' },
  { label: 'Note' },
  { label: 'Amount', type: 'money' },
];

/** A document with one table of date, shop, note and amount. */
export const documentOf = (rows, totals) => ({
  title: 'Spending',
  sections: [{ columns: COLUMNS, rows, totals }],
});

export const manyRows = (count) =>
  Array.from({ length: count }, (_, index) => [
    addDays('2026-01-01', index % 365),
    `Shop ${index}`,
    'Bread, milk and "other" things',
    money(index + 1),
  ]);

/** Two recipients under a summary, with the names and currencies that exports get wrong. */
export const STATEMENT = {
  title: 'Giving 2026',
  subtitle: 'Shared gifts only',
  notes: ['The <Lee> household & friends'],
  sectionLabel: 'Recipient',
  sections: [
    {
      heading: 'By recipient',
      summary: true,
      columns: [{ label: 'Recipient' }, { label: 'Gifts', type: 'number' }],
      rows: [
        ['=1+1', 2],
        ['Ψωμί, café 🎂', 2],
      ],
    },
    {
      heading: '=1+1',
      columns: COLUMNS,
      rows: [
        ['2026-01-31', '=1+1', '@home', money(-1250)],
        ['2026-02-28', '<b>', null, money(123456)],
      ],
      totals: [['Total', null, null, money(122206)]],
    },
    {
      heading: 'Ψωμί, café 🎂',
      columns: COLUMNS,
      rows: [
        ['2028-02-29', '007', 'Ψωμί, café 🎂', money(6800, 'JPY')],
        ['2026-12-31', '2026-01-01', 'two\nlines', money(8765, 'BHD')],
      ],
      totals: [
        ['Total', null, null, money(8765, 'BHD')],
        ['Total', null, null, money(6800, 'JPY')],
      ],
    },
  ],
};
