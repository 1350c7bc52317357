import { XMLParser, XMLValidator, type EntityDecoderOptions } from 'fast-xml-parser';
import { MAX_DEPTH } from './limits';
import { object, type Loose } from './loose';
import { ImportError } from './report';

const PREDEFINED: Readonly<Record<string, string>> = {
  amp: '&',
  lt: '<',
  gt: '>',
  quot: '"',
  apos: "'",
};

/** Knows character references and XML's five own entities, and has no way to learn another. */
const entityDecoder: EntityDecoderOptions = {
  decode: (text) =>
    text.replace(/&(?:(amp|lt|gt|quot|apos)|#(\d+|x[\da-fA-F]+));/g, (_, name: string, code) =>
      code ? String.fromCodePoint(Number(`0${code}`)) : (PREDEFINED[name] ?? ''),
    ),
  addInputEntities: () => undefined,
  setExternalEntities: () => undefined,
  setXmlVersion: () => undefined,
  reset: () => undefined,
};

export const damagedXml = (): ImportError => new ImportError({ kind: 'damaged', syntax: 'xml' });

export function checkNoEntities(xml: string): void {
  if (/<!ENTITY\s/.test(xml)) throw new ImportError({ kind: 'xml-entities' });
}

export function checkWellFormed(xml: string): void {
  if (XMLValidator.validate(xml) !== true) throw damagedXml();
}

/** Elements named in `unparsed` come back as their raw content. Attributes start with `@`. */
export function xmlReader(unparsed: readonly string[]): (xml: string) => Loose {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '@',
    parseTagValue: false,
    trimValues: false,
    jPath: false,
    maxNestedTags: MAX_DEPTH - 1,
    stopNodes: unparsed.map((name) => `..${name}`),
    entityDecoder,
  });
  return (xml) => {
    try {
      return object(parser.parse(xml));
    } catch (error) {
      // The parser's message can quote the file, so it is not passed on.
      const tooDeep = error instanceof Error && error.message.includes('nested tags');
      throw tooDeep ? new ImportError({ kind: 'too-deep', limit: MAX_DEPTH }) : damagedXml();
    }
  };
}
