// A detector that returns fixed suggestions.
import { DetectionError } from '../../../server/detection/DetectionError.js';

const DEFAULT_SUGGESTIONS = [
  {
    name: 'Mug',
    quantity: 2,
    isLikely: true,
    alternatives: ['Cup', 'Jar'],
    regions: [
      { x: 0.05, y: 0.1, width: 0.2, height: 0.25 },
      { x: 0.3, y: 0.1, width: 0.2, height: 0.25 },
    ],
  },
  {
    name: 'Hammer',
    quantity: 1,
    isLikely: true,
    alternatives: ['Mallet'],
    regions: [{ x: 0.6, y: 0.1, width: 0.3, height: 0.5 }],
  },
  {
    name: 'Book',
    quantity: 1,
    isLikely: true,
    alternatives: ['Notebook'],
    regions: [{ x: 0.1, y: 0.55, width: 0.35, height: 0.35 }],
  },
];

export function createFakeDetector() {
  let suggestions = DEFAULT_SUGGESTIONS;

  return {
    getStatus: () => 'ready',

    /** `nextSuggestions` is an array of rows, or `{ errorCode }` to make scans fail. */
    setSuggestions(nextSuggestions) {
      suggestions = nextSuggestions;
    },

    async detectItems({ point }) {
      if (suggestions.errorCode) throw new DetectionError(suggestions.errorCode, 'Injected detection error');
      return point ? suggestions.slice(0, 1) : suggestions;
    },
  };
}
