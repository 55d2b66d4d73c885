/** Home's tiles, each leading to the route of that name. */
export const TILES = [
  { route: 'Accounts', label: 'Accounts', icon: '🏦', tone: 'primary' },
  { route: 'Budgets', label: 'Budgets', icon: '🎯', tone: 'positive' },
  { route: 'Loans', label: 'Loans', icon: '🤝', tone: 'warning' },
  { route: 'Giving', label: 'Giving', icon: '💝', tone: 'primary' },
  { route: 'Pockets', label: 'Pockets', icon: '🐷', tone: 'neutral' },
  { route: 'Bills', label: 'Bills', icon: '🧾', tone: 'neutral' },
  { route: 'Reports', label: 'Reports', icon: '📊', tone: 'neutral' },
  { route: 'More', label: 'More', icon: '🗂️', tone: 'neutral' },
];

export const MORE = [
  { route: 'Entries', label: 'All entries', icon: '🧾', hint: 'Search and filter' },
  { route: 'Calendar', label: 'Calendar', icon: '🗓️', hint: 'What was recorded, and what is due' },
  { route: 'ShoppingLists', label: 'Shopping lists', icon: '🛒' },
  { route: 'IncomePlans', label: 'Income plans', icon: '💼' },
  { route: 'Assistant', label: 'Assistant', icon: '💬', hint: 'With your own AI key' },
  { route: 'Categories', label: 'Categories', icon: '🏷️' },
  { route: 'Members', label: 'Members', icon: '👥', hint: 'Invites and roles' },
  { route: 'Settings', label: 'Settings', icon: '⚙️' },
];
