// Ranks the vocabulary's entries by their similarity to a crop's embedding.
import { computeDotProduct } from './vectors.js';

const LOGIT_SCALE = 110;
const MAX_ALTERNATIVES = 3;

export function classifyEmbedding(embedding, vocabulary) {
  const weights = vocabulary.map((entry) =>
    Math.exp(
      LOGIT_SCALE * Math.max(...entry.embeddings.map((phrase) => computeDotProduct(phrase, embedding))),
    ),
  );
  const totalWeight = weights.reduce((sum, weight) => sum + weight);
  const [best, ...others] = vocabulary
    .map(({ name, isBackground }, index) => ({
      name,
      isBackground,
      probability: weights[index] / totalWeight,
    }))
    .sort((first, second) => second.probability - first.probability);
  const alternatives = others.filter((entry) => !entry.isBackground).slice(0, MAX_ALTERNATIVES);
  return { ...best, alternatives: alternatives.map((entry) => entry.name) };
}
