import { foldText, isOpen } from '@household-budget/entities';
import { useDirectory } from '../../shared/store/hooks.js';
import { Chip, Stack } from '../../shared/ui/index.js';
import { accountOption } from '../accounts/labels.js';
import { categoryOption } from '../categories/labels.js';
import { memberOption } from '../household/labels.js';

const [MIN_LENGTH, SHOWN] = [2, 4];

/** The search reads an entry's own words, so a category, account or member of that name is offered as a filter. */
export function SearchSuggestions({ text, onChoose }) {
  const { me, categories, accounts, members, find } = useDirectory();
  const typed = foldText(text);
  if (typed.length < MIN_LENGTH) return null;

  const matches = [
    ...categories.map((each) => [categoryOption(each, find), { categoryIds: [each.id] }]),
    ...accounts
      .filter((each) => isOpen(each, me))
      .map((each) => [accountOption(each), { accountIds: [each.id] }]),
    ...members.map((each) => [memberOption(each), { memberId: each.id }]),
  ].filter(([{ label }]) => ` ${foldText(label)}`.includes(` ${typed}`));
  if (matches.length === 0) return null;

  return (
    <Stack row wrap gap="sm">
      {matches.slice(0, SHOWN).map(([{ value, icon, label }, filter]) => (
        <Chip key={value} icon={icon} label={`Show ${label}`} onPress={() => onChoose(filter)} />
      ))}
    </Stack>
  );
}
