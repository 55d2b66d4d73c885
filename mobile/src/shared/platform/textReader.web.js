// The build copies these files from the packages, so that no picture or request goes to anyone else.
const OPTIONS = {
  workerPath: '/ocr/worker.min.js',
  corePath: '/ocr/tesseract-core-simd-lstm.wasm.js',
  langPath: '/ocr',
  workerBlobURL: false,
};
// Sauvola's thresholding copes with shadows, and one block keeps each price on its label's line.
const PARAMETERS = { thresholding_method: '2', tessedit_pageseg_mode: '6' };

async function startWorker() {
  const { createWorker, OEM } = await import('tesseract.js');
  // A language file that fails to load is reported only to the handler.
  return new Promise((resolve, reject) => {
    createWorker('eng', OEM.LSTM_ONLY, { ...OPTIONS, errorHandler: reject }).then(resolve, reject);
  });
}

const lineOf = ({ text, bbox: { x0, y0, x1, y1 } }) => ({
  text: text.trim(),
  frame: { left: x0, top: y0, width: x1 - x0, height: y1 - y0 },
});

export async function readText(uri) {
  const worker = await startWorker().catch((cause) => {
    throw new Error('The text reader could not be loaded. Check your connection.', { cause });
  });
  try {
    await worker.setParameters(PARAMETERS);
    const { data } = await worker.recognize(uri, { rotateAuto: true }, { blocks: true, text: false });
    return (data.blocks ?? []).flatMap(({ paragraphs }) =>
      paragraphs.flatMap(({ lines }) => lines.map(lineOf)),
    );
  } finally {
    await worker.terminate();
  }
}
