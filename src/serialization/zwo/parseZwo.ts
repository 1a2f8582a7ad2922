import { fitTemplateName } from '@/domain/template/templateName';

import { parseSteps } from './parseSteps';
import { parseXml, type XmlElement } from './parseXml';
import { catchZwoError, getExcerpt, ZwoError, type ZwoResult } from './zwoError';
import type { LengthUnit, ZwoWorkout } from './zwoWorkout';

export const maxZwoMegabyteCount = 1;
export const maxZwoByteCount = maxZwoMegabyteCount * 1024 * 1024;

/** The description is unused free text whose unescaped `<` would be parsed as a tag. */
function removeDescription(source: string): string {
  const startIndex = source.search(/<description>/i);
  const endIndex = source.search(/<\/description>/i);
  if (startIndex === -1 || endIndex < startIndex) return source;
  return source.slice(0, startIndex) + source.slice(endIndex + '</description>'.length);
}

/** Requires the element to be unique and closed, because steps would otherwise be lost. */
function getCompleteElement(elements: readonly XmlElement[], name: string): XmlElement {
  const [element, ...duplicates] = elements.filter((candidate) => candidate.name === name);
  // Attributes appear as text where a tag has lost its `<`.
  if (!element?.isClosed || duplicates.length > 0 || element.text.includes('="')) {
    throw new ZwoError({ code: 'malformedXml' });
  }
  return element;
}

function getChildText(parent: XmlElement, name: string): string {
  const text = parent.children.find((child) => child.name === name)?.text ?? '';
  return text.replace(/\s+/g, ' ').trim();
}

function readSport(root: XmlElement): ZwoWorkout['sport'] {
  const value = getChildText(root, 'sporttype');
  if (['', 'bike', 'ride', 'cycling'].includes(value.toLowerCase())) return 'cycling';
  if (['run', 'running'].includes(value.toLowerCase())) return 'running';
  throw new ZwoError({ code: 'unsupportedSport', value: getExcerpt(value) });
}

function readLengthUnit(root: XmlElement): LengthUnit | null {
  const value = getChildText(root, 'durationtype');
  if (value === '') return null;
  if (value.toLowerCase() === 'time') return 'seconds';
  if (value.toLowerCase() === 'distance') return 'metres';
  throw new ZwoError({ code: 'unsupportedDurationType', value: getExcerpt(value) });
}

function readName(root: XmlElement, fileName: string): string {
  const baseName = fileName.replace(/(\.(zwo|xml|txt))+$/i, '').trim();
  const name = getChildText(root, 'name') || getChildText(root, 'n') || baseName || fileName;
  // iOS file names hold decomposed Hangul, which would count up to three times towards the limit.
  return fitTemplateName(name.normalize('NFC'));
}

/** `fileName` names a workout whose file has no `<name>`. */
export function parseZwo(bytes: Uint8Array, fileName: string): ZwoResult<ZwoWorkout> {
  return catchZwoError(() => {
    const source = new TextDecoder().decode(bytes);
    if (source.trim() === '') throw new ZwoError({ code: 'emptyFile' });
    if (!/<workout_file/i.test(source)) throw new ZwoError({ code: 'notZwo' });
    const root = getCompleteElement(parseXml(removeDescription(source)), 'workout_file');
    const sport = readSport(root);
    const lengthUnit = readLengthUnit(root);
    const steps = parseSteps(getCompleteElement(root.children, 'workout'));
    if (steps.length === 0) throw new ZwoError({ code: 'noSteps' });
    return { name: readName(root, fileName), sport, lengthUnit, steps };
  });
}
