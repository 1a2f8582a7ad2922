import { XMLParser, type XMLMetaData } from 'fast-xml-parser';

import { ZwoError } from './zwoError';

export interface XmlElement {
  /** As written in the file. */
  tagName: string;
  /** `tagName` in lower case. */
  name: string;
  /** Keys are in lower case. */
  attributes: Partial<Record<string, string>>;
  children: XmlElement[];
  text: string;
  /** False if the closing tag is missing or has another name, both of which the parser accepts. */
  isClosed: boolean;
}

/** A node of the `preserveOrder` output: text, or an element's children under its tag name. */
type OrderedNode = Record<string, OrderedNode[]> &
  Record<symbol, XMLMetaData> & { '#text'?: string; ':@'?: Record<string, string> };

const metadataKey = XMLParser.getMetaDataSymbol().valueOf();

const parser = new XMLParser({
  preserveOrder: true,
  captureMetaData: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  transformAttributeName: (name) => name.toLowerCase(),
  parseTagValue: false,
  // Also enables numeric character references, which some exporters use for all non-ASCII text.
  htmlEntities: true,
});

function hasClosingTag(source: string, name: string, endIndex: number | undefined): boolean {
  if (endIndex === undefined) return false;
  const lastTag = source.slice(source.lastIndexOf('<', endIndex - 1), endIndex);
  return lastTag.endsWith('/>') || lastTag.slice(2, -1).trim().toLowerCase() === name;
}

function createElements(nodes: readonly OrderedNode[], source: string): XmlElement[] {
  return nodes.flatMap((node) => {
    const tagName = Object.keys(node).find((key) => key !== ':@' && key !== '#text');
    if (tagName === undefined) return [];
    const name = tagName.toLowerCase();
    const childNodes = node[tagName] ?? [];
    return {
      tagName,
      name,
      attributes: node[':@'] ?? {},
      children: createElements(childNodes, source),
      text: childNodes.map((child) => child['#text'] ?? '').join(''),
      isClosed: hasClosingTag(source, name, node[metadataKey]?.endIndex),
    };
  });
}

/** Returns the top-level elements. Does not validate, because real files hold unescaped `&`. */
export function parseXml(source: string): XmlElement[] {
  try {
    return createElements(parser.parse(source), source);
  } catch {
    throw new ZwoError({ code: 'malformedXml' });
  }
}
