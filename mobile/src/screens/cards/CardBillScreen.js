import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { describeAccount } from '../../features/accounts/describe.js';
import { Payments } from '../../features/bills/Payments.js';
import { cardPaymentOf, likelyTransfer } from '../../features/cards/api.js';
import { CardBillSheet } from '../../features/cards/CardBillSheet.js';
import { describePayment } from '../../features/cards/describe.js';
import { dueItemOf } from '../../features/cards/dueSource.js';
import { useCardBill } from '../../features/cards/hooks.js';
import { DueHeading } from '../../features/due/DueHeading.js';
import { useOpenEntryForm } from '../../features/entryForm/handoff.js';
import { plainDay } from '../../shared/format.js';
import { useDirectory, usePermissions, useStoreAction } from '../../shared/store/hooks.js';
import { useDeleteAction } from '../../shared/store/useDelete.js';
import { Card, Found, MainAndMore, Missing, Row, Screen, Text } from '../../shared/ui/index.js';

function Footer({ bill, card }) {
  const [directory, openForm, paymentOf] = [
    useDirectory(),
    useOpenEntryForm(),
    useStoreAction(cardPaymentOf),
  ];
  const [isEditing, setEditing] = useState(false);
  const title = `${card.name} bill`;

  const markPaid = () =>
    openForm({
      title: `Pay ${card.name}`,
      entry: likelyTransfer(bill, directory),
      prepare: (entry) => paymentOf(bill, entry),
    });

  const actions = [
    { label: 'Edit', icon: '✏️', onPress: () => setEditing(true) },
    useDeleteAction('cardBill', bill, title),
  ];
  return (
    <MainAndMore
      title={title}
      main={!bill.isPaid && { label: 'Mark paid', onPress: markPaid }}
      actions={actions}
    >
      {isEditing && <CardBillSheet card={card} saved={bill} onClose={() => setEditing(false)} />}
    </MainAndMore>
  );
}

function CardBill({ bill, payments }) {
  const [navigation, directory] = [useNavigation(), useDirectory()];
  const { mayChange } = usePermissions('cardBill', bill.id);
  const card = directory.find(bill.accountId);
  if (!card) return <Missing noun="card bill" />;
  const [statement, due] = [bill.statementDate, bill.dueDate].map(plainDay);
  return (
    <Screen title="Card bill" footer={mayChange && <Footer bill={bill} card={card} />}>
      <DueHeading item={dueItemOf(bill, card)} settled={bill.isPaid && describePayment(bill, card)} />
      <Payments payments={payments} />
      <Card>
        <Row
          {...describeAccount(card, directory)}
          onPress={() => navigation.navigate('Account', { id: card.id })}
        />
      </Card>
      <Text variant="caption" tone="muted" align="center">
        {`Statement of ${statement}, due ${due}. Paying it is a transfer, not spending.`}
      </Text>
    </Screen>
  );
}

export default function CardBillScreen({ route }) {
  return (
    <Found query={useCardBill(route.params.id)} noun="card bill">
      {(found) => <CardBill {...found} />}
    </Found>
  );
}
