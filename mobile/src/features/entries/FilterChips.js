import { formatRange } from '@household-budget/entities';
import { day, locale, today } from '../../shared/format.js';
import { useDirectory } from '../../shared/store/hooks.js';
import { Chip, Stack } from '../../shared/ui/index.js';
import { KIND_OPTIONS } from './FilterSheet.js';

const FLOW_LABELS = { spent: 'Spending', earned: 'Income', inKind: 'Gifts in kind' };

function datesLabel({ from, to }) {
  if (from && to) return formatRange(from, to, { today: today(), locale });
  return (from && `From ${day(from)}`) || (to && `Until ${day(to)}`);
}

/** What narrows a list, as `{ label, keys }`. */
export function activeFilters(filter, find) {
  const names = (ids = []) => ids.map((id) => find(id)?.name ?? 'No category').join(', ');
  const excepted = names(filter.exceptCategoryIds);
  return [
    [datesLabel(filter), 'from', 'to'],
    [KIND_OPTIONS.find(({ value }) => value === filter.kind)?.label, 'kind'],
    [FLOW_LABELS[filter.flow], 'flow'],
    [names(filter.accountIds?.filter(find)), 'accountIds'],
    [find(filter.memberId)?.displayName, 'memberId'],
    [names(filter.categoryIds), 'categoryIds'],
    [excepted && `Not ${excepted}`, 'exceptCategoryIds'],
    [filter.tag && `#${filter.tag}`, 'tag'],
    [filter.shop, 'shop'],
    [filter.withoutShop && 'No shop', 'withoutShop'],
    [filter.givingOnly && 'Giving', 'givingOnly'],
    [filter.currency, 'currency'],
  ]
    .filter(([label]) => label)
    .map(([label, ...keys]) => ({ label, keys }));
}

/** A chip for each filter in force. Tapping one lifts it. */
export function FilterChips({ filter, onChange }) {
  const active = activeFilters(filter, useDirectory().find);
  if (active.length === 0) return null;
  return (
    <Stack row wrap gap="sm">
      {active.map(({ label, keys }) => (
        <Chip
          key={keys[0]}
          selected
          icon="close"
          label={label}
          aria-label={`Remove filter: ${label}`}
          onPress={() => onChange(Object.fromEntries(keys.map((key) => [key, undefined])))}
        />
      ))}
    </Stack>
  );
}
