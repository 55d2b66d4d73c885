import { monthOf } from '@household-budget/entities';
import { useMemo, useState } from 'react';
import { useDaysWithEntries } from '../../features/calendar/hooks.js';
import { MonthGrid } from '../../features/calendar/MonthGrid.js';
import { DueRow } from '../../features/due/DueRow.js';
import { useDue } from '../../features/due/hooks.js';
import { LatestEntries } from '../../features/entries/LatestEntries.js';
import { day, today } from '../../shared/format.js';
import { Card, Gradually, HeaderButton, Loaded, Screen } from '../../shared/ui/index.js';

const ENTRIES_SHOWN = 30;

function DueOn({ chosen, items }) {
  const rows = items
    .filter((item) => item.day === chosen)
    .map((item) => <DueRow key={item.id} item={item} />);
  return (
    rows.length > 0 && (
      <Card icon="⏳" title="Due">
        <Gradually first={4}>{rows}</Gradually>
      </Card>
    )
  );
}

export default function CalendarScreen() {
  const [chosen, setChosen] = useState(today);
  const month = monthOf(chosen);
  const [entryDays, due] = [useDaysWithEntries(month), useDue(month)];
  const toToday = useMemo(() => <HeaderButton label="Today" onPress={() => setChosen(today())} />, []);
  return (
    <Screen title="Calendar" headerRight={toToday}>
      <Loaded query={[entryDays, due]}>
        {(days, items) => (
          <>
            <MonthGrid
              chosen={chosen}
              entryDays={days}
              dueDays={items.map((item) => item.day)}
              onChoose={setChosen}
            />
            <DueOn chosen={chosen} items={items} />
          </>
        )}
      </Loaded>
      <LatestEntries
        title={day(chosen)}
        filter={{ from: chosen, to: chosen }}
        limit={ENTRIES_SHOWN}
        empty="Nothing was recorded on this day."
      />
    </Screen>
  );
}
