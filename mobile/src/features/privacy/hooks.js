import { keepPreviousData } from '@tanstack/react-query';
import { useStoreQuery } from '../../shared/store/hooks.js';
import { previewFor } from './api.js';

export const usePreview = (member, limit) =>
  useStoreQuery(
    ['preview', member.id, limit],
    ['account', 'entry', 'loan'],
    (store) => previewFor(store, member, limit),
    {
      placeholderData: keepPreviousData,
    },
  );
