import { createContext, useContext, useState } from 'react';
import { View } from 'react-native';
import { mustAwaitDismissal } from '../platform/SheetWindow';
import { Button } from './Button.js';
import { Row } from './Row.js';
import { Sheet } from './Sheet.js';
import { Text } from './Text.js';

const DialogContext = createContext(null);

/** Shows one question at a time. The answer is acted on once its sheet has gone, so that it may open another. */
export function DialogProvider({ children }) {
  const [dialog, setDialog] = useState(null);

  const closeThen = (action) => async () => {
    if (mustAwaitDismissal) await new Promise((onHidden) => setDialog({ ...dialog, onHidden }));
    setDialog(null);
    return action?.();
  };

  return (
    <DialogContext value={setDialog}>
      {children}
      {dialog && (
        <Sheet title={dialog.title} onHidden={dialog.onHidden} onClose={closeThen(dialog.onDismiss)}>
          {Boolean(dialog.message) && <Text tone="muted">{dialog.message}</Text>}
          {dialog.renderChoices(closeThen)}
        </Sheet>
      )}
    </DialogContext>
  );
}

/** `await confirm({ title, message, confirmLabel, cancelLabel, danger })` is true if the person agrees. */
export function useConfirm() {
  const open = useContext(DialogContext);
  return ({ title, message, confirmLabel = 'Continue', cancelLabel = 'Cancel', danger }) =>
    new Promise((resolve) => {
      const [agree, refuse] = [() => resolve(true), () => resolve(false)];
      const renderChoices = (closeThen) => (
        <>
          <Button label={confirmLabel} variant={danger ? 'danger' : 'primary'} onPress={closeThen(agree)} />
          <Button label={cancelLabel} variant="secondary" onPress={closeThen(refuse)} />
        </>
      );
      open({ title, message, renderChoices, onDismiss: refuse });
    });
}

/** `showActions({ title, message, actions })`; an action is `{ label, icon, hint, danger, onPress }` or falsy. */
export function useActionSheet() {
  const open = useContext(DialogContext);
  return ({ title, message, actions }) => {
    const renderChoices = (closeThen) => (
      <View>
        {actions.filter(Boolean).map(({ label, icon, hint, danger, onPress }) => (
          <Row
            key={label}
            icon={icon}
            title={label}
            subtitle={hint}
            titleTone={danger ? 'negative' : undefined}
            onPress={closeThen(onPress)}
          />
        ))}
      </View>
    );
    open({ title, message, renderChoices });
  };
}
