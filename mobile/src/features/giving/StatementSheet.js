import { useState } from 'react';
import { ExportSheet } from '../../shared/export/index.js';
import { locale, today } from '../../shared/format.js';
import { useDirectory, useStoreAction } from '../../shared/store/hooks.js';
import { Chips, Switch } from '../../shared/ui/index.js';
import { memberOption } from '../household/labels.js';
import { useRangeName } from './hooks.js';
import { givingStatement } from './statement.js';

const HOUSEHOLD = 'household';

/** `gifts` are those in the range, which decide what there is to choose. */
export function StatementSheet({ range, gifts, onClose }) {
  const { members } = useDirectory();
  const [nameOf, makeStatement] = [useRangeName(), useStoreAction(givingStatement)];
  const [giver, setGiver] = useState(HOUSEHOLD);
  const [deductibleOnly, setDeductibleOnly] = useState(false);
  const [withPrivate, setWithPrivate] = useState(false);
  const givers = members.filter(({ id }) => gifts.some(({ memberId }) => memberId === id));
  const memberId = giver === HOUSEHOLD ? undefined : giver;
  const getDocument = () =>
    makeStatement({ range, memberId, deductibleOnly, withPrivate, today: today(), locale });

  return (
    <ExportSheet title={`Statement for ${nameOf(range)}`} getDocument={getDocument} onClose={onClose}>
      {members.length > 1 && (
        <Chips
          label="Given by"
          options={[{ value: HOUSEHOLD, label: 'Household' }, ...givers.map(memberOption)]}
          value={giver}
          onChange={setGiver}
        />
      )}
      <Switch label="Deductible gifts only" value={deductibleOnly} onChange={setDeductibleOnly} />
      {gifts.some(({ isPrivate }) => isPrivate) && (
        <Switch label="Include gifts that only I see" value={withPrivate} onChange={setWithPrivate} />
      )}
    </ExportSheet>
  );
}
