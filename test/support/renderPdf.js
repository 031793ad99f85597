// Prints HTML to a PDF with Chromium, and rasterizes PDF pages with PDFium.
import { Buffer } from 'node:buffer';

import { PDFiumLibrary } from '@hyzyla/pdfium';
import sharp from 'sharp';

const POINTS_PER_INCH = 72;
const MM_PER_INCH = 25.4;

export function convertPixelsToMm(pixelCount, dpi) {
  return (pixelCount / dpi) * MM_PER_INCH;
}

/** Replaces the content of the Playwright `page` with `html`, and resolves to the bytes of its PDF. */
export async function printHtmlToPdf(page, html) {
  await page.setContent(html);
  return page.pdf({ preferCSSPageSize: true });
}

function encodePng({ data, width, height }) {
  return sharp(data, { raw: { width, height, channels: 4 } })
    .png({ compressionLevel: 1 })
    .toBuffer();
}

/** Resolves to `{ widthMm, heightMm, text, image }` for each page. `image` is a PNG file. */
export async function renderPdfPages(pdfBuffer, dpi) {
  const library = await PDFiumLibrary.init();
  const document = await library.loadDocument(pdfBuffer);
  const pages = [];
  for (const page of document.pages()) {
    const text = page.getText();
    const { originalWidth, originalHeight, data } = await page.render({
      scale: dpi / POINTS_PER_INCH,
      render: encodePng,
    });
    pages.push({
      widthMm: convertPixelsToMm(originalWidth, POINTS_PER_INCH),
      heightMm: convertPixelsToMm(originalHeight, POINTS_PER_INCH),
      text,
      image: Buffer.from(data),
    });
  }
  document.destroy();
  library.destroy();
  return pages;
}
