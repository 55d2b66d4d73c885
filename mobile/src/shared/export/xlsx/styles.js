// Styles are numbered by their place in one list: every look, with every number format.

const NUMBER_FORMATS = {
  general: 0,
  date: 164,
  decimals0: 165,
  decimals1: 166,
  decimals2: 167,
  decimals3: 168,
  decimals4: 169,
};

const CUSTOM_FORMATS = ['yyyy\\-mm\\-dd', '#,##0', '#,##0.0', '#,##0.00', '#,##0.000', '#,##0.0000'];

const ALIGNMENTS = { general: 'general', date: 'left' };

const LOOKS = {
  plain: { font: 0, fill: 0, border: 0 },
  title: { font: 2, fill: 0, border: 0 },
  heading: { font: 1, fill: 0, border: 0 },
  header: { font: 1, fill: 2, border: 0 },
  figureHeader: { font: 1, fill: 2, border: 0, align: 'right' },
  total: { font: 1, fill: 0, border: 1 },
};

const looks = Object.keys(LOOKS);
const formats = Object.keys(NUMBER_FORMATS);

export const styleOf = (look, format = 'general') =>
  looks.indexOf(look) * formats.length + formats.indexOf(format);

const list = (tag, items) => `<${tag} count="${items.length}">${items.join('')}</${tag}>`;

const font = (size, weight = '') => `<font>${weight}<sz val="${size}"/><name val="Calibri"/></font>`;

function cellStyle(look, format) {
  const { font, fill, border, align = ALIGNMENTS[format] ?? 'right' } = LOOKS[look];
  return (
    `<xf numFmtId="${NUMBER_FORMATS[format]}" fontId="${font}" fillId="${fill}" borderId="${border}" xfId="0"` +
    ` applyNumberFormat="1" applyFont="1" applyFill="1" applyBorder="1" applyAlignment="1">` +
    `<alignment horizontal="${align}" vertical="top" indent="${align === 'right' ? 1 : 0}"/></xf>`
  );
}

export const STYLES = [
  list(
    'numFmts',
    CUSTOM_FORMATS.map(
      (code, index) => `<numFmt numFmtId="${NUMBER_FORMATS.date + index}" formatCode="${code}"/>`,
    ),
  ),
  list('fonts', [font(11), font(11, '<b/>'), font(16, '<b/>')]),
  list('fills', [
    // Excel reserves the first two fills.
    '<fill><patternFill patternType="none"/></fill>',
    '<fill><patternFill patternType="gray125"/></fill>',
    '<fill><patternFill patternType="solid"><fgColor rgb="FFE0F2FE"/></patternFill></fill>',
  ]),
  list('borders', ['<border/>', '<border><left/><right/><top style="thin"/><bottom/></border>']),
  list('cellStyleXfs', ['<xf numFmtId="0" fontId="0" fillId="0" borderId="0"/>']),
  list(
    'cellXfs',
    looks.flatMap((look) => formats.map((format) => cellStyle(look, format))),
  ),
].join('');
