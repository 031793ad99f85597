// Parses entries.txt, whose header describes the format.
const ENTRY_PATTERN = /^(?<indent> *)(?<marker>[!&]?)(?<body>.+)$/;

const splitPhrases = (text) => text.split('|').map((phrase) => phrase.trim());

/**
 * Returns `[{ name, generalName, phrases, isBackground, isPaired }]`. `generalName` is the name of the
 * top-level entry above an indented one, and a top-level entry's own name.
 */
export function parseEntries(text) {
  const lines = text.split(/\r?\n/).filter((line) => line.trim() && !line.startsWith('#'));
  let topLevelEntry;
  return lines.map((line) => {
    const { indent, marker, body } = ENTRY_PATTERN.exec(line).groups;
    const [nameText, phraseText = nameText] = body.split('=');
    const [name] = splitPhrases(nameText);
    const parent = indent ? topLevelEntry : undefined;
    const entry = {
      name,
      generalName: parent?.name ?? name,
      phrases: splitPhrases(phraseText.toLowerCase()),
      isBackground: marker === '!',
      isPaired: marker === '&' || Boolean(parent?.isPaired),
    };
    if (!indent) topLevelEntry = entry;
    return entry;
  });
}
