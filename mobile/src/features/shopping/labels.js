export const LIST_VISIBILITIES = {
  shared: { icon: '👥', label: 'Shared', meaning: 'Everyone in the household sees this list and its items.' },
  private: { icon: '🔒', label: 'Personal', meaning: 'Only you see this list.' },
};
