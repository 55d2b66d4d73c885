import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { day } from '../../shared/format.js';
import { useDirectory } from '../../shared/store/hooks.js';
import { Row } from '../../shared/ui/index.js';
import { useDirectoryFor } from '../loans/hooks.js';
import { describeEntry } from './describe.js';

function DescribedRow({ entry, directory, fromAccountId, dated, detail }) {
  const navigation = useNavigation();
  return (
    <Row
      {...describeEntry(entry, directory, fromAccountId)}
      detail={detail ?? (dated && day(entry.date))}
      onPress={() => navigation.push('Entry', { id: entry.id })}
    />
  );
}

// Apart, since a query in every row would slow a long list.
const LoanRow = (props) => <DescribedRow {...props} directory={useDirectoryFor(props.entry)} />;

/** Opens its `entry`. `dated` is for lists that have no heading per day. */
export const EntryRow = memo(function EntryRow(props) {
  const directory = useDirectory();
  return props.entry.loanId ? <LoanRow {...props} /> : <DescribedRow {...props} directory={directory} />;
});
