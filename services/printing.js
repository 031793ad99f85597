// Turns an HTML document into a PDF, and prints or shares it. `page` is `{ width, height }` in whole points.
import { Orientation, printAsync, printToFileAsync } from 'expo-print';

import { shareFile } from './sharing';

const IOS_PRINT_CANCELED_CODE = 'ERR_PRINT_INCOMPLETE';

// Without `textZoom`, Android scales the text by the system's font size.
async function createPdf({ html, page }) {
  const { uri } = await printToFileAsync({ html, width: page.width, height: page.height, textZoom: 100 });
  return uri;
}

// Given HTML, Android's print dialog would lay it out again for its default paper. A PDF keeps its page size.
export async function printDocument({ html, page }) {
  const uri = await createPdf({ html, page });
  try {
    await printAsync({
      uri,
      orientation: page.width > page.height ? Orientation.landscape : Orientation.portrait,
    });
  } catch (error) {
    if (error.code !== IOS_PRINT_CANCELED_CODE) throw error;
  }
}

export async function shareDocument({ html, page, title }) {
  const uri = await createPdf({ html, page });
  await shareFile({ uri, fileName: `${title}.pdf`, mimeType: 'application/pdf' });
}
