import { useWindowDimensions } from 'react-native';

/** How much larger than usual the reader wants text, up to 2. */
export const useTextScale = () => Math.min(2, useWindowDimensions().fontScale);

/** A phone enlarges text by itself. */
export const enlarged = (style) => style;
