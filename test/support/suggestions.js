// Rows of a scan result. Their regions do not overlap.
export function createSuggestion(name, fields) {
  const regions = [{ x: 0.7, y: 0.7, width: 0.2, height: 0.2 }];
  return { name, quantity: 1, isLikely: true, alternatives: [], regions, ...fields };
}

export const MUGS = createSuggestion('Mug', {
  quantity: 3,
  alternatives: ['Cup', 'Jar'],
  regions: [0, 0.15, 0.3].map((x) => ({ x, y: 0, width: 0.1, height: 0.2 })),
});
export const HAMMER = createSuggestion('Hammer', { regions: [{ x: 0.6, y: 0, width: 0.3, height: 0.4 }] });
export const BLANKET = createSuggestion('Blanket', { regions: [{ x: 0, y: 0.4, width: 0.5, height: 0.6 }] });
export const KETTLE = createSuggestion('Kettle');
