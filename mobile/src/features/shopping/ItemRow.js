import { toMinor } from '@household-budget/entities';
import { StyleSheet, View } from 'react-native';
import { money } from '../../shared/format.js';
import { radius, useTheme } from '../../shared/theme/index.js';
import { Button, Icon, Row } from '../../shared/ui/index.js';

/** The whole row ticks. Without `onToggle` and `onEdit` it only shows the item. */
export function ItemRow({ item, currency, onToggle, onEdit }) {
  const { colors } = useTheme();
  const { name, price, checked } = item;
  const { fill, text } = colors.positive;
  const box = checked ? { backgroundColor: fill, borderColor: text } : { borderColor: colors.muted };
  return (
    <Row
      role="checkbox"
      aria-checked={checked}
      onPress={onToggle && (() => onToggle(item))}
      mark={<View style={[styles.box, box]}>{checked && <Icon name="check" size={18} tone="onFill" />}</View>}
      title={name}
      subtitle={!onToggle && checked && 'Ticked'}
      titleTone={checked ? 'muted' : undefined}
      value={price && money(toMinor(price, currency), currency)}
      trailing={
        onEdit && (
          <Button variant="link" iconOnly icon="✏️" label={`Edit ${name}`} onPress={() => onEdit(item)} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  box: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.control,
  },
});
