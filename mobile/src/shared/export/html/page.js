// Sizes are in points.
const A4 = [595, 842];
const LETTER = [612, 792];
const MARGIN = 42;
const LETTER_REGIONS = /-(US|CA|MX|PH|CL|CO|CR|GT|PR|VE)\b/;
const MOST_UPRIGHT_COLUMNS = 7;

/** The paper that is usual in the locale's region, on its side for wide tables. */
export function pageOf(document, locale = '') {
  const [short, long] = LETTER_REGIONS.test(locale) ? LETTER : A4;
  const isWide = document.sections.some(({ columns }) => columns.length > MOST_UPRIGHT_COLUMNS);
  return { width: isWide ? long : short, height: isWide ? short : long, margin: MARGIN };
}

// Paper is white whatever the app's theme, so these colours are its own.
export const styleSheet = ({ width, height, margin }) => `
@page {
  size: ${width}pt ${height}pt;
  margin: ${margin}pt;
  @bottom-right { content: counter(page) " / " counter(pages); font: 8pt sans-serif; color: #475569; }
}
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { margin: 0; color: #1e293b; font: 9.5pt/1.35 -apple-system, Roboto, 'Segoe UI', Arial, sans-serif; }
header { border-bottom: 2pt solid #0369a1; padding-bottom: 9pt; overflow-wrap: anywhere; }
h1 { margin: 0; font-size: 20pt; line-height: 1.2; color: #0369a1; }
header p { margin: 2pt 0 0; color: #475569; }
header .subtitle { margin-bottom: 6pt; font-size: 12pt; color: inherit; }
table { width: 100%; margin-top: 16pt; border-collapse: collapse; }
thead { display: table-header-group; break-after: avoid; }
tr, .short, .ending { break-inside: avoid; }
th, td { padding: 4pt 6pt; text-align: left; vertical-align: top; }
th { background: #e0f2fe; color: #075985; font-size: 8.5pt; }
th.heading { padding: 0 0 5pt; background: none; color: inherit; font-size: 12pt; overflow-wrap: anywhere; }
td { border-bottom: 0.5pt solid #e2e8f0; }
td.text { white-space: pre-line; overflow-wrap: anywhere; unicode-bidi: plaintext; }
td.date, td.money, td.number { white-space: nowrap; }
.money, .number { text-align: right; font-variant-numeric: tabular-nums; }
.total td { border-bottom: 0; font-weight: 700; }
tr:not(.total) + .total td { border-top: 1pt solid #1e293b; }
.nothing { color: #475569; }
`;
