import { useDirectory } from '../../shared/store/hooks.js';
import { Notice, useForm } from '../../shared/ui/index.js';

/** In the expense form that finishes `list`: what the chosen account means for its items. */
export function PurchaseNotices({ list, entry }) {
  const account = useDirectory().find(entry.accountId);
  const { setFieldValue } = useForm();
  const publishes =
    list.visibility === 'private' && account?.visibility === 'shared' && entry.lineItems.length > 0;
  return (
    <>
      {publishes && (
        <Notice
          tone="warning"
          icon="👁️"
          action={{ label: 'Leave them out', onPress: () => setFieldValue('lineItems', []) }}
        >
          {`${account.name} is shared, so everyone will see these items from your personal list.`}
        </Notice>
      )}
      {entry.currency !== list.currency && (
        <Notice tone="warning" icon="💱">
          {`The list is in ${list.currency} and this account is in ${entry.currency}. Nothing was converted, so check the amount.`}
        </Notice>
      )}
    </>
  );
}
