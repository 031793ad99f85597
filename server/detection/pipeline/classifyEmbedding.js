// Names a crop by the similarity of its embedding to the vocabulary's phrases.
import { computeDotProduct, sumValues } from './vectors.js';

// Close to the temperature that SigLIP 2 learned.
const LOGIT_SCALE = 110;
// "USB cable" is suggested when it holds this share of the probability of all cables, and otherwise "Cable".
const MIN_KIND_SHARE = 0.7;
const MAX_CANDIDATE_NAMES = 12;

/** A softmax over all phrases, summed per entry. Returns `[{ entry, probability }]`, best first. */
function rankEntries(embedding, vocabulary) {
  const getWeight = (phraseEmbedding) =>
    Math.exp(LOGIT_SCALE * computeDotProduct(phraseEmbedding, embedding));
  const weights = vocabulary.map((entry) => sumValues(entry.embeddings.map(getWeight)));
  const totalWeight = sumValues(weights);
  return vocabulary
    .map((entry, index) => ({ entry, probability: weights[index] / totalWeight }))
    .sort((first, second) => second.probability - first.probability);
}

function findBestGeneralName(ranking) {
  const probabilities = new Map();
  for (const { entry, probability } of ranking) {
    probabilities.set(entry.generalName, (probabilities.get(entry.generalName) ?? 0) + probability);
  }
  const [[generalName, probability]] = [...probabilities].sort(([, first], [, second]) => second - first);
  return { generalName, probability };
}

/**
 * Returns `{ name, generalName, probability, alternatives, isBackground, isPaired }`. `probability` is
 * that of `generalName` with all its kinds, so that near-synonyms do not split it.
 */
export function classifyEmbedding(embedding, vocabulary) {
  const ranking = rankEntries(embedding, vocabulary);
  const { generalName, probability } = findBestGeneralName(ranking);
  const bestKind = ranking.find(({ entry }) => entry.generalName === generalName);
  const name = bestKind.probability >= MIN_KIND_SHARE * probability ? bestKind.entry.name : generalName;

  const candidateNames = ranking
    .filter(({ entry }) => !entry.isBackground)
    .slice(0, MAX_CANDIDATE_NAMES)
    .map(({ entry }) => entry.name);
  const alternatives = [...new Set([generalName, ...candidateNames])].filter(
    (candidate) => candidate !== name,
  );
  const { isBackground, isPaired } = bestKind.entry;
  return { name, generalName, probability, alternatives, isBackground, isPaired };
}
