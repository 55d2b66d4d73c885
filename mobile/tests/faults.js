const WEB_ONLY = /^(aria-label|aria-live|className|href)$/;
// Any other view drops those props without a word.
const READS_ARIA = ['View', 'Text', 'TextInput', 'Image', 'Modal'];

/** What would crash a phone, or be lost on one. */
export function* faultsIn(node, parent) {
  if (typeof node === 'string') {
    if (parent.type !== 'Text') yield `"${node}" is outside Text`;
    return;
  }
  const lost = READS_ARIA.includes(node.type)
    ? []
    : Object.keys(node.props).filter((name) => WEB_ONLY.test(name));
  for (const name of lost) yield `${node.type} ignores ${name}`;
  for (const child of node.children ?? []) yield* faultsIn(child, node);
}
