import { decodeXML } from 'entities/decode';
import { GpxError } from './GpxError.js';

const MAX_DEPTH = 256;

// Groups: the slash of a close tag, the name without its prefix, and the attributes. The lookahead
// and the bounded repetition keep a failed match linear.
const TAG_PATTERN =
  /<(\/?)(?:[^\s<>/:!?]+:)?([^\s<>/:!?]+)(?=[\s/>])([^<>"']*(?:(?:"[^<"]*"|'[^<']*')[^<>"']*){0,256})>/y;
const SECTION_PATTERN = /<!--|<!\[CDATA\[|<\?|<!ENTITY|<![A-Z][^<>[]*[>[]/iy;
const SECTION_TERMINATORS = { '<!--': '-->', '<![CDATA[': ']]>', '<?': '?>' };
const CONTENT_PATTERN = /<!\[CDATA\[([^]*?)(?:\]\]>|$)|<!--[^]*?(?:-->|$)|<[^>]*>?|([^<]+)/gi;

/** Returns the character data in an element's raw `content`. */
export function decodeContent(content) {
  return content.replace(CONTENT_PATTERN, (_, cdata, text) => cdata ?? decodeXML(text ?? ''));
}

function countLines(text, endIndex) {
  const lineEndPattern = /\r\n?|\n/g;
  let lineCount = 1;
  while (lineEndPattern.test(text) && lineEndPattern.lastIndex <= endIndex) lineCount += 1;
  return lineCount;
}

/**
 * Reports the elements of `text` in document order, without recursion and without building a tree,
 * so a caller can pause between calls of `scanUntil`. `onOpen(name, attributes)` receives the
 * lowercase local name and the raw attribute text; `onClose(startIndex, endIndex)` receives the
 * range of the element's content.
 */
export function createXmlScanner(text, { onOpen, onClose }) {
  const openNames = [];
  const contentIndexes = [];
  let tagIndex = text.indexOf('<');

  const getLineNumber = () => countLines(text, tagIndex);

  function createSyntaxError(reason, description) {
    const lineNumber = getLineNumber();
    return new GpxError(reason, `${description} at line ${lineNumber}`, { lineNumber });
  }

  /** Returns the index after the comment, CDATA section, instruction or declaration at tagIndex. */
  function skipSection() {
    SECTION_PATTERN.lastIndex = tagIndex;
    const opener = SECTION_PATTERN.exec(text)?.[0].toUpperCase();
    if (!opener) {
      const reason = text.includes('>', tagIndex) ? 'malformed' : 'truncated';
      throw createSyntaxError(reason, 'invalid tag');
    }
    if (opener === '<!ENTITY') throw createSyntaxError('entities', 'entity declaration');
    const terminator = SECTION_TERMINATORS[opener] ?? '';
    const terminatorIndex = text.indexOf(terminator, SECTION_PATTERN.lastIndex);
    if (terminatorIndex === -1) throw createSyntaxError('truncated', `unterminated ${opener}`);
    return terminatorIndex + terminator.length;
  }

  function openElement(name, attributes, endIndex) {
    onOpen(name, attributes);
    if (attributes.endsWith('/')) {
      onClose(endIndex, endIndex);
      return;
    }
    if (openNames.length === MAX_DEPTH) {
      throw createSyntaxError('malformed', `depth exceeds MAX_DEPTH ${MAX_DEPTH}`);
    }
    openNames.push(name);
    contentIndexes.push(endIndex);
  }

  function scanTag() {
    TAG_PATTERN.lastIndex = tagIndex;
    const match = TAG_PATTERN.exec(text);
    if (!match) return skipSection();
    const endIndex = TAG_PATTERN.lastIndex;
    const name = match[2].toLowerCase();
    if (!match[1]) openElement(name, match[3], endIndex);
    else if (openNames.pop() === name) onClose(contentIndexes.pop(), tagIndex);
    else throw createSyntaxError('malformed', `unexpected close tag "${name}"`);
    return endIndex;
  }

  return {
    getLineNumber,

    /** Scans every tag that starts before `endIndex`. */
    scanUntil(endIndex) {
      while (tagIndex !== -1 && tagIndex < endIndex) tagIndex = text.indexOf('<', scanTag());
      if (tagIndex === -1 && openNames.length > 0) {
        throw new GpxError('truncated', `element "${openNames.at(-1)}" is not closed`);
      }
    },
  };
}
