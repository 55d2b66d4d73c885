const WEB_ONLY = /^(aria-label|aria-live|className|href)$/;
// Any other view drops those props without a word.
const READS_ARIA = ['View', 'Text', 'TextInput', 'Image', 'Modal'];

/** What in a rendered tree would crash a phone or be lost on one, and any sign that a screen did not open. */
export function faultsIn(node, parent) {
  if (typeof node === 'string') {
    if (parent.type !== 'Text') return [`"${node}" is outside Text`];
    return /is not here|could not be/.test(node) ? [node] : [];
  }
  const { type, props, children } = node;
  if (props['aria-label'] === 'Loading') return ['still loading'];
  const lost = READS_ARIA.includes(type) ? [] : Object.keys(props).filter((name) => WEB_ONLY.test(name));
  return [
    ...lost.map((name) => `${type} ignores ${name}`),
    ...(children ?? []).flatMap((child) => faultsIn(child, node)),
  ];
}
