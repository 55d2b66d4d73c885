import { withChildren } from '@household-budget/entities';
import { money } from '../../shared/format.js';
import { useDirectory } from '../../shared/store/hooks.js';
import { Card, Row } from '../../shared/ui/index.js';
import { categoryIcon, categoryLabel } from '../categories/labels.js';
import { NO_CATEGORY } from '../entries/filter.js';
import { memberName } from '../household/labels.js';

/** Where a period's spending went, and who spent it. A card that would only repeat the scope is left out. */
export function BudgetBreakdown({ standing, openEntries }) {
  const { categories, find } = useDirectory();
  const { budget, spent, byCategory, byMember } = standing;
  const isNews = (parts) => parts.some(({ id }) => !id || id !== budget.scopeId);
  const figuresOf = (minor) => ({
    value: money(minor, budget.currency),
    detail: minor > 0 && minor <= spent && `${Math.round((100 * minor) / spent)}%`,
  });
  // Children have rows of their own.
  const onlyIn = (id) => ({
    categoryIds: [id ?? NO_CATEGORY],
    exceptCategoryIds: id ? withChildren([id], categories).slice(1) : [],
  });

  return (
    <>
      {isNews(byCategory) && (
        <Card icon="🏷️" title="By category">
          {byCategory.map(({ id, minor }) => (
            <Row
              key={id ?? NO_CATEGORY}
              icon={find(id) ? categoryIcon(find(id), find) : '❔'}
              title={find(id) ? categoryLabel(find(id), find) : 'No category'}
              {...figuresOf(minor)}
              onPress={() => openEntries(onlyIn(id))}
            />
          ))}
        </Card>
      )}
      {isNews(byMember) && (
        <Card icon="👥" title="By member">
          {byMember.map(({ id, minor }) => {
            const name = memberName(id, find);
            return (
              <Row
                key={String(id)}
                initial={name}
                title={name}
                {...figuresOf(minor)}
                onPress={() => openEntries({ memberId: id })}
              />
            );
          })}
        </Card>
      )}
    </>
  );
}
