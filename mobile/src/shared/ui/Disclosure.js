import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from './Button.js';

export function Disclosure({ label, initiallyOpen = false, children }) {
  const [open, setOpen] = useState(initiallyOpen);
  return (
    <>
      <Button
        variant="link"
        icon={open ? 'up' : 'down'}
        label={label}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={styles.toggle}
      />
      {open && children}
    </>
  );
}

const styles = StyleSheet.create({ toggle: { alignSelf: 'flex-start' } });
