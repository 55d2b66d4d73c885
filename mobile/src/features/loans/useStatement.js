import { useMemo, useState } from 'react';
import { HeaderButton } from '../../shared/ui/index.js';
import { StatementSheet } from './StatementSheet.js';

/** A `button` for the navigation bar, and the `sheet` that it opens. */
export function useStatement(loans, history) {
  const [isOpen, setOpen] = useState(false);
  return {
    button: useMemo(() => <HeaderButton label="Statement" onPress={() => setOpen(true)} />, []),
    sheet: isOpen && <StatementSheet loans={loans} history={history} onClose={() => setOpen(false)} />,
  };
}
