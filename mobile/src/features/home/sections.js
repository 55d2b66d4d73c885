/** Home's tiles, each leading to the route of that name. */
export const TILES = [
  { route: 'Accounts', label: 'Accounts', icon: '🏦', tone: 'primary' },
  { route: 'Loans', label: 'Loans', icon: '🤝', tone: 'warning' },
  { route: 'More', label: 'More', icon: '🗂️', tone: 'neutral' },
];

export const MORE = [
  { route: 'Entries', label: 'All entries', icon: '🧾', hint: 'Search and filter' },
  { route: 'Categories', label: 'Categories', icon: '🏷️' },
  { route: 'Members', label: 'Members', icon: '👥', hint: 'Invites and roles' },
  { route: 'Settings', label: 'Settings', icon: '⚙️' },
];
