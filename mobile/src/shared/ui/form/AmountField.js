import { toBigMinor } from '@household-budget/entities';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { money } from '../../format.js';
import { radius, size, space, useTheme } from '../../theme/index.js';
import { Button } from '../Button.js';
import { Input } from '../Input.js';
import { DIGIT_WIDTH, Text } from '../Text.js';
import { useRoom } from '../Room.js';
import { readAmount } from './amounts.js';
import { Field } from './Field.js';
import { useEnterToSubmit, useFormField } from './FormContext.js';

const ARITHMETIC = /.[-+−×x*/÷]/;
const SIGN_KEY = {
  icon: '±',
  label: 'Change sign',
  apply: (text) => (/^[-−]/.test(text) ? text.slice(1) : `-${text}`),
};
const OPERATOR_KEYS = [
  { icon: '+', label: 'Plus', apply: (text) => text && `${text}+` },
  { icon: '×', label: 'Times', apply: (text) => text && `${text}×` },
];
const CURRENCY_WIDTH = 52;
const SMALLEST = 16;

const sizeToFit = (text, room) => room / (Math.max(1, text.length) * DIGIT_WIDTH);
const paddingFor = (keys) => size.target * keys.length + space.lg;

/** Holds the text as typed, for `readAmount`. A phone's number pad has no + × or −, so they are keys here. */
export function AmountField({
  name = 'amount',
  label = 'Amount',
  currency,
  large,
  allowNegative,
  hint,
  action,
  grow,
  onChange,
  ...props
}) {
  const { colors } = useTheme();
  const { width, scale } = useRoom();
  const inputRef = useRef(null);
  const onEnter = useEnterToSubmit();
  const { value, setValue, error } = useFormField(name, inputRef, onChange);
  const text = value ?? '';
  const result = currency && ARITHMETIC.test(text) && readAmount(text, currency);
  const note = result ? `= ${money(toBigMinor(result, currency), currency)}` : hint;

  function type(next) {
    setValue(next);
    inputRef.current.focus();
  }

  const roomBeside = (keys) => width - 2 * space.lg - CURRENCY_WIDTH - paddingFor(keys);
  const signKeys = allowNegative ? [SIGN_KEY] : [];
  const allKeys = [...signKeys, ...OPERATOR_KEYS];
  // The operators give way in half a row, and to a single number too long to show beside them.
  const isTight = grow || (!ARITHMETIC.test(text) && sizeToFit(text, roomBeside(allKeys)) < SMALLEST);
  const keys = isTight ? signKeys : allKeys;
  const fontSize = Math.max(SMALLEST, Math.min(large ? 40 : 16 * scale, sizeToFit(text, roomBeside(keys))));

  return (
    <Field label={!large && label} hint={note} {...{ error, action, grow }}>
      <View style={styles.box}>
        <Input
          ref={inputRef}
          label={label}
          invalid={Boolean(error)}
          inputMode="decimal"
          autoComplete="off"
          placeholder="0"
          value={text}
          onChangeText={setValue}
          style={[styles.input, { paddingEnd: paddingFor(keys), fontSize }, large && styles.large]}
          allowFontScaling={false}
          {...onEnter}
          {...props}
        />
        <View style={styles.currency}>
          <Text variant="label" tone="muted" maxFontSizeMultiplier={1.2}>
            {currency}
          </Text>
        </View>
        <View style={[styles.keys, large && { end: space.sm }, { backgroundColor: colors.neutral.tint }]}>
          {keys.map(({ apply, ...key }) => (
            <Button
              key={key.label}
              variant="link"
              iconOnly
              onPress={() => type(apply(text))}
              style={styles.key}
              {...key}
            />
          ))}
        </View>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: 'center' },
  input: { paddingStart: CURRENCY_WIDTH, fontVariant: ['tabular-nums'] },
  large: { minHeight: 76, borderRadius: radius.card, fontWeight: '700' },
  currency: { position: 'absolute', start: space.md, pointerEvents: 'none' },
  keys: { position: 'absolute', end: 2, flexDirection: 'row', borderRadius: radius.control },
  key: { width: size.target },
});
