import { monthOf } from '@household-budget/entities';
import { Fragment, useState } from 'react';
import { activeFilters, FilterChips } from '../../features/entries/FilterChips.js';
import { Breakdown } from '../../features/reports/Breakdown.js';
import { ByMonth } from '../../features/reports/ByMonth.js';
import { DIMENSIONS } from '../../features/reports/dimensions.js';
import { FLOWS, reportDocument } from '../../features/reports/document.js';
import { useReport } from '../../features/reports/hooks.js';
import { PeriodPicker } from '../../features/reports/PeriodPicker.js';
import { PrivateNotice } from '../../features/reports/PrivateNotice.js';
import { ReportFilterSheet } from '../../features/reports/ReportFilterSheet.js';
import { ExportButton } from '../../shared/export/index.js';
import { locale, today } from '../../shared/format.js';
import { useDirectory, useStore } from '../../shared/store/hooks.js';
import { Button, EmptyState, Loaded, Screen, Segmented, Stack } from '../../shared/ui/index.js';

const FLOW_OPTIONS = Object.entries(FLOWS).map(([value, label]) => ({ value, label }));
const BY_OPTIONS = Object.entries(DIMENSIONS).map(([value, { name }]) => ({ value, label: name }));

const withoutUnset = (filter) => Object.fromEntries(Object.entries(filter).filter(([, value]) => value));

export default function ReportsScreen() {
  const [store, { find }] = [useStore(), useDirectory()];
  const [filter, setFilter] = useState(() => ({ flow: 'spent', ...monthOf(today()) }));
  const [by, setBy] = useState('category');
  const [isChoosing, setChoosing] = useState(false);
  const query = useReport(filter, by);

  const { flow, from, to, ...narrowing } = filter;
  const change = (changes) => setFilter(withoutUnset({ ...filter, ...changes }));
  const narrowedTo = activeFilters(narrowing, find).map(({ label }) => label);
  const getDocument = (format, options) =>
    reportDocument(store, { filter, by, narrowedTo, format, locale }, options);

  const footer = (
    <Stack row gap="sm">
      <Button variant="secondary" label="Filters" onPress={() => setChoosing(true)} />
      <ExportButton disabled={!query.data?.length} getDocument={getDocument}>
        <PrivateNotice accountIds={filter.accountIds} onChange={change} />
      </ExportButton>
    </Stack>
  );
  const partOf = (total) => (
    <Fragment key={total.currency}>
      <Breakdown title={FLOWS[flow]} by={by} total={total} />
      <ByMonth title={FLOWS[flow]} filter={total.filter} />
    </Fragment>
  );

  return (
    <Screen title="Reports" footer={footer}>
      <Segmented
        label="Report on"
        options={FLOW_OPTIONS}
        value={flow}
        onChange={(value) => change({ flow: value })}
      />
      <PeriodPicker range={{ from, to }} onChange={change} onCustom={() => setChoosing(true)} />
      <Segmented label="Break down by" options={BY_OPTIONS} value={by} onChange={setBy} />
      <FilterChips filter={narrowing} onChange={change} />
      <Loaded query={query}>
        {(report) =>
          report.length > 0 ? (
            report.map(partOf)
          ) : (
            <EmptyState icon="📊" title="Nothing to report" message="Try another period or fewer filters." />
          )
        }
      </Loaded>
      {isChoosing && (
        <ReportFilterSheet filter={filter} onChange={change} onClose={() => setChoosing(false)} />
      )}
    </Screen>
  );
}
