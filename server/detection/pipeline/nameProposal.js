// Turns a proposal into a detection, at the cost of one encoder call.
import { classifyEmbedding } from './classifyEmbedding.js';

/** Returns the result of `classifyEmbedding` with `box`, `embedding` and `confidence`. */
export async function nameProposal({ box, score }, { image, models, signal }) {
  signal?.throwIfAborted();
  const embedding = await models.embedCrop(image, box);
  const classification = classifyEmbedding(embedding, models.vocabulary);
  return { ...classification, box, embedding, confidence: classification.probability * Math.sqrt(score) };
}
