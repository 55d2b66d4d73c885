export const FORMATS = {
  pdf: { label: 'PDF', hint: 'To read, print or hand over' },
  xlsx: { label: 'Spreadsheet', hint: 'For Excel, Numbers or Google Sheets' },
  csv: { label: 'CSV', hint: 'Plain rows for other programs' },
};
