// Boxes and summaries shared by the pipeline tests.
const CELLS_PER_SIDE = 8;

/** One of 64 small boxes that neither overlap nor touch the image's edges. */
export const getCellBox = (index) => ({
  x: 0.1 + 0.1 * (index % CELLS_PER_SIDE),
  y: 0.1 + 0.1 * Math.floor(index / CELLS_PER_SIDE),
  width: 0.08,
  height: 0.08,
});

export const listQuantities = (rows) => rows.map(({ name, quantity }) => [name, quantity]);
