import { Card, Disclosure, Loaded } from '../../shared/ui/index.js';
import { useToday } from '../../shared/useToday.js';
import { isDueSoon } from './api.js';
import { DueRow } from './DueRow.js';
import { useDueAhead } from './hooks.js';

const SHOWN = 4;

/** Home's card of what is overdue or near. It is absent when nothing is. */
export function DueSoon() {
  const query = useDueAhead();
  const today = useToday();
  const items = query.data?.filter((item) => isDueSoon(item, today)) ?? [];
  if (items.length === 0 && !query.isError) return null;

  const rows = items.map((item) => <DueRow key={item.id} item={item} />);
  return (
    <Card icon="⏳" title="Due soon">
      <Loaded query={query}>{() => rows.slice(0, SHOWN)}</Loaded>
      {rows.length > SHOWN && (
        <Disclosure label={`${rows.length - SHOWN} more`}>{rows.slice(SHOWN)}</Disclosure>
      )}
    </Card>
  );
}
