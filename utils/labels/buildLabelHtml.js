// The HTML that expo-print turns into a PDF of labels.
//
// iOS prints at 90 CSS pixels an inch and Android at 96, so physical CSS units are wrong on one of them. Each
// page is therefore one SVG that fills the page's width, with a viewBox in points.
import escapeHtml from 'escape-html';

import { formatQrPayload } from '../../domain/qrPayload.js';
import { strings } from '../../locales/index.js';
import { buildQrPath } from './buildQrPath.js';
import { layOutLabelText } from './layOutLabelText.js';

// WebKit rounds the page's height down to whole pixels, so an SVG of the full height overflows onto a blank page.
const PAGE_HEIGHT_TOLERANCE = 3;

function buildCodeSvg(box, { x, y, size, errorCorrectionLevel }) {
  const { pathData, moduleCount } = buildQrPath(formatQrPayload(box.id), errorCorrectionLevel);
  return `<path transform="translate(${x} ${y}) scale(${size / moduleCount})" d="${pathData}"/>`;
}

function buildTextSvg(box, textArea) {
  const x = textArea.anchor === 'middle' ? textArea.x + textArea.width / 2 : textArea.x;
  return layOutLabelText(box, textArea)
    .map(
      ({ text, baseline, fontSize }) =>
        `<text x="${x}" y="${baseline}" font-size="${fontSize}">${escapeHtml(text)}</text>`,
    )
    .join('');
}

// The inner SVG clips its content, so that no glyph can reach a neighboring label.
function buildLabelSvg({ box, slot }, { label, isRotated, code, textArea }) {
  const rotation = isRotated ? ` translate(${label.height} 0) rotate(90)` : '';
  return `<g transform="translate(${slot.x} ${slot.y})${rotation}">
    <svg width="${label.width}" height="${label.height}" text-anchor="${textArea.anchor}">
      ${buildCodeSvg(box, code)}
      ${buildTextSvg(box, textArea)}
    </svg>
  </g>`;
}

function buildPageHtml(labels, template) {
  const { width, height } = template.page;
  return `<section><svg viewBox="0 0 ${width} ${height - PAGE_HEIGHT_TOLERANCE}">
    ${labels.map((label) => buildLabelSvg(label, template)).join('')}
  </svg></section>`;
}

/** `template` comes from `buildLabelTemplate` and `pages` from `paginateLabels`. */
export function buildLabelHtml({ template, pages }) {
  return `<!DOCTYPE html>
<html>
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${strings.labels.documentTitle}</title>
    <style>
      @page { size: ${template.page.width}pt ${template.page.height}pt; margin: 0; }
      body { margin: 0; font-family: Helvetica, Arial, sans-serif; font-weight: bold; -webkit-text-size-adjust: none; }
      section + section { break-before: page; }
      section > svg { display: block; width: 100%; text-rendering: geometricPrecision; }
    </style>
  </head>
  <body>${pages.map((labels) => buildPageHtml(labels, template)).join('')}</body>
</html>`;
}
