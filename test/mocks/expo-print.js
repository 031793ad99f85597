// expo-print. It has no HTML renderer, so the "PDF" that it writes holds the print options as JSON.
import { randomUUID } from 'node:crypto';

import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

export const Orientation = { portrait: 'portrait', landscape: 'landscape' };

let printJobs = [];
let nextErrorCodes = {};

function throwIfRequested(operation) {
  const code = nextErrorCodes[operation];
  delete nextErrorCodes[operation];
  if (code) throw Object.assign(new Error(`${operation} failed with ${code}`), { code });
}

export async function printToFileAsync(options) {
  throwIfRequested('render');
  const file = new File(Paths.cache, `${randomUUID()}.pdf`);
  file.write(JSON.stringify(options));
  return { uri: file.uri };
}

export async function printAsync({ uri, orientation }) {
  throwIfRequested('print');
  printJobs.push({ ...JSON.parse(new File(uri).textSync()), orientation });
}

/** Test control: returns the render options and the `orientation` of each document sent to the print dialog. */
export function getPrintJobs() {
  return printJobs;
}

/** Test control: the user closes the next print dialog. Only iOS reports that, as a rejection. */
export function cancelNextPrint() {
  if (Platform.OS === 'ios') nextErrorCodes.print = 'ERR_PRINT_INCOMPLETE';
}

/** Test control: the next PDF cannot be written. */
export function failNextRender() {
  nextErrorCodes.render = Platform.OS === 'ios' ? 'ERR_PDF_SAVING' : 'ERR_PDF_WRITE';
}

export function resetMock() {
  printJobs = [];
  nextErrorCodes = {};
}
