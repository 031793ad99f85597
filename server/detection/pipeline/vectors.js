// Vector arithmetic for embeddings.
export const sumValues = (values) => values.reduce((sum, value) => sum + value, 0);

export function computeDotProduct(left, right) {
  let sum = 0;
  for (let index = 0; index < left.length; index += 1) sum += left[index] * right[index];
  return sum;
}

export function normalizeVector(values) {
  const vector = Float32Array.from(values);
  const length = Math.sqrt(computeDotProduct(vector, vector));
  return vector.map((value) => value / length);
}
