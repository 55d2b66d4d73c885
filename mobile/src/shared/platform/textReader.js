import TextRecognition from '@react-native-ml-kit/text-recognition';

/** The lines of text in a picture, each `{ text, frame? }`, read on this device. */
export async function readText(uri) {
  // iOS rejects when it finds no text. A build without the module throws on the call, which is left to show.
  const { blocks } = await TextRecognition.recognize(uri).catch(() => ({ blocks: [] }));
  return blocks.flatMap(({ lines }) => lines.map(({ text, frame }) => ({ text, frame })));
}
