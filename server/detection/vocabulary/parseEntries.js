// Parses entries.txt, whose header describes the format.
const splitPhrases = (text) => text.split('|').map((phrase) => phrase.trim());

/** Returns `[{ name, phrases, isBackground, parentIndex }]`. A top-level entry has no `parentIndex`. */
export function parseEntries(text) {
  const lines = text.split(/\r?\n/).filter((line) => line.trim() && !line.startsWith('#'));
  let topLevelIndex;
  return lines.map((line, index) => {
    const isIndented = line.startsWith(' ');
    if (!isIndented) topLevelIndex = index;
    const [nameText, phraseText = nameText] = line.replace(/^!/, '').split('=');
    return {
      name: splitPhrases(nameText)[0],
      phrases: splitPhrases(phraseText.toLowerCase()),
      isBackground: line.startsWith('!'),
      parentIndex: isIndented ? topLevelIndex : undefined,
    };
  });
}
