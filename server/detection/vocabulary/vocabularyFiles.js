// Reads and writes the vocabulary: the entries, and one int8 text embedding per phrase.
import { createHash } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';

import { normalizeVector } from '../pipeline/vectors.js';
import { parseEntries } from './parseEntries.js';

const ENTRIES_URL = new URL('./entries.txt', import.meta.url);
// Layout: the SHA-256 of the phrases, then EMBEDDING_SIZE signed bytes per phrase, in entry order.
const EMBEDDINGS_URL = new URL('./embeddings.bin', import.meta.url);
const HASH_BYTES = 32;
const EMBEDDING_SIZE = 768;
const INT8_MAX = 127;

const hashPhrases = (entries) =>
  createHash('sha256')
    .update(entries.flatMap((entry) => entry.phrases).join('\n'))
    .digest();

function quantizeEmbedding(embedding) {
  const scale = INT8_MAX / Math.max(...embedding.map(Math.abs));
  return Buffer.from(Int8Array.from(embedding, (value) => Math.round(value * scale)).buffer);
}

/** Returns `entries`, each with the unit-length `embeddings` of its phrases from `embeddingsBuffer`. */
export function attachEmbeddings(entries, embeddingsBuffer) {
  if (!hashPhrases(entries).equals(embeddingsBuffer.subarray(0, HASH_BYTES))) {
    throw new Error('embeddings.bin was built from other phrases than entries.txt; run `npm run vocabulary`');
  }
  let offset = HASH_BYTES;
  function readNextEmbedding() {
    const values = new Int8Array(embeddingsBuffer.subarray(offset, offset + EMBEDDING_SIZE));
    offset += EMBEDDING_SIZE;
    return normalizeVector(values);
  }
  return entries.map((entry) => ({ ...entry, embeddings: entry.phrases.map(readNextEmbedding) }));
}

export async function readEntries() {
  return parseEntries(await readFile(ENTRIES_URL, 'utf8'));
}

export async function loadVocabulary() {
  return attachEmbeddings(await readEntries(), await readFile(EMBEDDINGS_URL));
}

export async function writeEmbeddings(entries, phraseEmbeddings) {
  await writeFile(EMBEDDINGS_URL, [hashPhrases(entries), ...phraseEmbeddings.map(quantizeEmbedding)]);
}
