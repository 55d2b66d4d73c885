const moneyIndexes = (columns) => columns.flatMap(({ type }, index) => (type === 'money' ? [index] : []));

const currencyOf = (row, indexes) => indexes.map((index) => row[index]?.currency).find(Boolean);

function mixesCurrencies({ columns, rows, totals = [] }) {
  const indexes = moneyIndexes(columns);
  const isMixed = (row) => {
    const currency = currencyOf(row, indexes);
    return indexes.some((index) => row[index]?.currency && row[index].currency !== currency);
  };
  return indexes.length > 1 && (rows.some(isMixed) || totals.some(isMixed));
}

/**
 * In a spreadsheet an amount is a bare number, so its currency needs a column: one "Currency" after
 * the last amount, or one after each amount if any row holds two currencies. Returns each section
 * with those `columns`, and `cellsOf(row)` to fill them.
 */
export function withCurrencyColumns(sections) {
  const separate = sections.some(mixesCurrencies);

  return sections.map((section) => {
    const indexes = moneyIndexes(section.columns);
    const columns = section.columns.flatMap((column, index) => {
      const own = { ...column, read: (row) => row[index] };
      if (separate && column.type === 'money') {
        return [own, { label: `${column.label} currency`, read: (row) => row[index]?.currency }];
      }
      if (index !== indexes.at(-1)) return [own];
      return [own, { label: 'Currency', read: (row) => currencyOf(row, indexes) }];
    });
    return { ...section, columns, cellsOf: (row) => columns.map(({ read }) => read(row)) };
  });
}
