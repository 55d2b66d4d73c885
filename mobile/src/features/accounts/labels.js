export const ACCOUNT_KINDS = {
  bank: { icon: '🏦', label: 'Bank' },
  cash: { icon: '💵', label: 'Cash' },
  wallet: { icon: '👛', label: 'Wallet' },
  savings: { icon: '🐷', label: 'Savings' },
  joint: { icon: '🏠', label: 'Joint' },
  card: { icon: '💳', label: 'Credit card' },
  loan: { icon: '📜', label: 'Loan' },
};

export const VISIBILITY_LEVELS = {
  shared: {
    icon: '👥',
    label: 'Shared',
    meaning: 'Everyone in the household sees its balance and every entry.',
  },
  balance: {
    icon: '👁️',
    label: 'Balance only',
    meaning: 'Others see its name and balance, but none of its entries.',
  },
  private: { icon: '🔒', label: 'Only me', meaning: 'Nobody else knows that it exists, not even the owner.' },
};

export const accountIcon = ({ type }) => ACCOUNT_KINDS[type].icon;

const markOf = ({ visibility }) => (visibility === 'shared' ? undefined : VISIBILITY_LEVELS[visibility].icon);

/** Its name, marked when it is not shared. */
export const accountLabel = (account) => [markOf(account), account.name].filter(Boolean).join(' ');

export const accountOption = (account) => ({
  value: account.id,
  label: account.name,
  icon: markOf(account),
  hint: `${account.currency} · ${VISIBILITY_LEVELS[account.visibility].label}`,
});
