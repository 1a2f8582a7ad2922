/**
 * Where a pixel may take any of several palette indices, chooses those that LZW compresses best.
 * It mirrors the dictionary of the GIF encoder and always takes the longest phrase that fits.
 */
import { createRange, getElement } from '../math/array';

export interface PixelChoices {
  pixelCount: number;
  /** Returns the error of giving a pixel `colorIndex`, or Infinity if that is not allowed. */
  getError: (pixelIndex: number, colorIndex: number) => number;
}

/** A node of the dictionary's trie. */
interface Phrase {
  colorIndex: number;
  prefix: Phrase | undefined;
  extensions: Phrase[];
}

interface Match {
  phrase: Phrase;
  endIndex: number;
  error: number;
}

/** GIF codes have at most 12 bits. The encoder clears its dictionary when they run out. */
const MAXIMUM_CODE_COUNT = 4096;
/** The clear code and the end code. */
const CONTROL_CODE_COUNT = 2;

export function chooseColorIndices(choices: PixelChoices, paletteSize: number): number[] {
  const colorIndices: number[] = [];
  while (colorIndices.length < choices.pixelCount)
    fillDictionary(choices, paletteSize, colorIndices);
  return colorIndices;
}

/** Appends to `colorIndices` until the pixels end or the encoder would clear its dictionary. */
function fillDictionary(choices: PixelChoices, paletteSize: number, colorIndices: number[]): void {
  const roots = createRange(paletteSize).map((colorIndex): Phrase => ({
    colorIndex,
    prefix: undefined,
    extensions: [],
  }));
  let newestEntry: Phrase | undefined;
  for (
    let codeCount = paletteSize + CONTROL_CODE_COUNT;
    codeCount <= MAXIMUM_CODE_COUNT;
    codeCount++
  ) {
    const startIndex = colorIndices.length;
    if (startIndex === choices.pixelCount) return;
    const match = findLongestMatch(choices, roots, startIndex, 0);
    if (!match) throw new RangeError(`pixelIndex ${startIndex} has no allowed colorIndex`);
    appendPhrase(match.phrase, colorIndices);

    // An entry is a phrase plus the first index of the next phrase. The next phrase can use the
    // entry only if both start alike, so that is assumed until its first index is known.
    const firstIndex = getElement(colorIndices, startIndex);
    if (newestEntry) newestEntry.colorIndex = firstIndex;
    newestEntry = { colorIndex: firstIndex, prefix: match.phrase, extensions: [] };
    match.phrase.extensions.push(newestEntry);
  }
}

function findLongestMatch(
  choices: PixelChoices,
  candidates: readonly Phrase[],
  pixelIndex: number,
  prefixError: number,
): Match | undefined {
  if (pixelIndex === choices.pixelCount) return undefined;
  let best: Match | undefined;
  for (const phrase of candidates) {
    const error = prefixError + choices.getError(pixelIndex, phrase.colorIndex);
    if (error === Infinity) continue;
    const endIndex = pixelIndex + 1;
    const match = findLongestMatch(choices, phrase.extensions, endIndex, error) ?? {
      phrase,
      endIndex,
      error,
    };
    if (!best || isBetterMatch(match, best)) best = match;
  }
  return best;
}

function isBetterMatch(match: Match, other: Match): boolean {
  return match.endIndex === other.endIndex
    ? match.error < other.error
    : match.endIndex > other.endIndex;
}

function appendPhrase(phrase: Phrase, colorIndices: number[]): void {
  if (phrase.prefix) appendPhrase(phrase.prefix, colorIndices);
  colorIndices.push(phrase.colorIndex);
}
