/** What is chosen among options, where `value` is one value or, with `multiple`, a list of them. */
export function selectionOf(value, multiple) {
  const chosen = multiple ? (value ?? []) : [value];
  const has = (item) => chosen.includes(item);
  const toggled = (item) => (has(item) ? chosen.filter((other) => other !== item) : [...chosen, item]);
  const [role, groupRole] = multiple ? ['checkbox', 'group'] : ['radio', 'radiogroup'];
  return { has, after: (item) => (multiple ? toggled(item) : item), role, groupRole };
}
