const FRAME_ID = 'document-to-print';

/** Opens the browser's print dialog, which can save a PDF, on a frame that holds only the document. */
export async function sharePdf({ html }) {
  // Not every browser reports the end of printing.
  document.getElementById(FRAME_ID)?.remove();
  const frame = document.createElement('iframe');
  // Without allow-scripts, nothing in the document can run.
  frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  frame.id = FRAME_ID;
  frame.title = 'Document to print';
  frame.srcdoc = html;
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve, { once: true });
    document.body.append(frame);
  });
  // Some browsers return from print() while the dialog is still open.
  frame.contentWindow.addEventListener('afterprint', () => setTimeout(() => frame.remove()));
  frame.contentWindow.print();
}
