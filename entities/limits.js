const MEGABYTE = 1024 * 1024;

export const LIMITS = {
  changesPerPush: 1000,
  bytesPerPush: 5 * MEGABYTE,
  bytesPerPhoto: 10 * MEGABYTE,
  changesPerPull: 5000,
  amountDigits: 15,
  nameLength: 200,
  noteLength: 2000,
  splits: 100,
  lineItems: 500,
  tags: 30,
  listLength: 1000,
  firstYear: 1900,
  lastYear: 2200,
  members: 50,
  passwordLength: 8,
};
