// Prints an HTML document from a hidden frame. The browser's print dialog also saves it as a PDF.
const FRAME_ID = 'print-frame';

export async function printDocument({ html }) {
  document.getElementById(FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), { id: FRAME_ID, hidden: true, srcdoc: html });
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow.print();
}

export const shareDocument = printDocument;
