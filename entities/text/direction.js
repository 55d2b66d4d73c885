const RIGHT_TO_LEFT = /[\u0590-\u08ff\u200f]/;
const OURS = /[a-z]{2}| [·→] /;
const MARK = '\u200e';

/**
 * Keeps a line that mixes English with Arabic or Hebrew in the order that it was written. Without the marks
 * it takes the direction of its first word, and two such names swap sides of an arrow.
 */
export const inWrittenOrder = (line) =>
  RIGHT_TO_LEFT.test(line) && OURS.test(line) ? MARK + line.replace(/ [·→] /g, `${MARK}$&${MARK}`) : line;
