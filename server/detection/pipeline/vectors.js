// Vector arithmetic for embeddings.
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

/** Returns the unit vector in the mean direction of `vectors`. */
export function averageVectors(vectors) {
  return normalizeVector(
    vectors[0].map((_, index) => vectors.reduce((sum, vector) => sum + vector[index], 0)),
  );
}
