// Text readers give a label and its price as separate lines. Their frames put them back on one row.
import { foldText } from '../text/index.js';
import { plainTyping } from '../text/typing.js';

const MAX_LINES = 600;
const MAX_LINE_LENGTH = 200;
const MAX_PIECES = 12;
// How far apart two pieces of one row may be, in line heights.
const MAX_OFFSET = 0.55;
// A photo is seldom straight. Slopes of up to about five degrees either way are tried, the flattest first.
const SLOPES = Array.from({ length: 19 }, (_, step) => Math.ceil(step / 2) * (step % 2 ? 0.01 : -0.01));

const hasFrame = ({ frame }) => frame?.height > 0 && Number.isFinite(frame.left + frame.top + frame.width);

function overlaps(a, b) {
  const shared = Math.min(a.left + a.width, b.left + b.width) - Math.max(a.left, b.left);
  return shared > Math.min(a.width, b.width) / 2;
}

/** Groups pieces into rows along a slope. `fit` is higher the more exactly they line up. */
function groupAlong(lines, slope) {
  const pieces = lines
    .map(({ text, frame }) => ({
      text,
      ...frame,
      level: frame.top + frame.height / 2 - slope * (frame.left + frame.width / 2),
    }))
    .sort((a, b) => a.level - b.level);
  const groups = [];
  let fit = 0;
  for (const piece of pieces) {
    const group = groups.at(-1);
    const last = group?.at(-1);
    const offset = last ? (piece.level - last.level) / Math.min(piece.height, last.height) : Infinity;
    if (offset < MAX_OFFSET && group.length < MAX_PIECES && !group.some((other) => overlaps(other, piece))) {
      group.push(piece);
      fit += 1 - (offset / MAX_OFFSET) ** 2;
    } else groups.push([piece]);
  }
  // A steep slope can line each label up with its neighbour's price, so it has to fit better to win.
  return { groups, fit: fit * (1 - 3 * Math.abs(slope)) };
}

function rowOf(pieces) {
  const text = pieces
    .map((piece) => piece.text)
    .join('  ')
    .slice(0, MAX_LINE_LENGTH);
  return {
    text,
    folded: foldText(text),
    height: Math.max(...pieces.map(({ height }) => height ?? 0)),
  };
}

/** Rows from top to bottom, each `{ text, folded, height }`. The height is 0 without frames. */
export function rowsOf(allLines) {
  const lines = allLines
    .slice(0, MAX_LINES)
    .map(({ text, frame }) => ({ text: plainTyping((text ?? '').slice(0, MAX_LINE_LENGTH)), frame }))
    .filter(({ text }) => text);
  if (!lines.every(hasFrame)) return lines.map(({ text }) => rowOf([{ text }]));

  const { groups } = SLOPES.map((slope) => groupAlong(lines, slope)).reduce((a, b) =>
    b.fit > a.fit ? b : a,
  );
  return groups.map((pieces) => rowOf(pieces.sort((a, b) => a.left - b.left)));
}
