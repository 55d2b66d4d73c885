import { Button } from './Button.js';
import { useActionSheet } from './DialogProvider.js';
import { Stack } from './Stack.js';

/** A footer with the `main` action, if any, beside a More button that offers the other `actions` under `title`. */
export function MainAndMore({ title, main, actions, children }) {
  const showActions = useActionSheet();
  return (
    <Stack row gap="sm">
      {actions.some(Boolean) && (
        <Button
          variant="secondary"
          grow={!main}
          label="More"
          onPress={() => showActions({ title, actions })}
        />
      )}
      {main && <Button grow {...main} />}
      {children}
    </Stack>
  );
}
