const MAX_DEPTH = 32;
const HEAD_SIZE_BYTES = 1024;

/** @typedef {typeof import('@rgrove/parse-xml').parseXml} ParseXml */

/** A file that cannot be read. `code` is an API error code, and `field` the path of an element. */
export class XmlFileError extends Error {
  constructor(code, message, field) {
    super(message);
    this.code = code;
    this.field = field;
  }
}

/** Runs before decoding, because a PDF or a photo is not UTF-8 either. */
function assertMarkup(bytes) {
  const head = String.fromCharCode(...bytes.subarray(0, HEAD_SIZE_BYTES));
  if (/^[^!-~]*</.test(head)) return;
  throw new XmlFileError('not_xml', 'file is not XML: it does not start with a tag');
}

function decodeUtf8(bytes) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new XmlFileError('xml_not_utf8', 'file is not encoded as UTF-8');
  }
}

/** A declaration precedes every CDATA section, where the same characters are only text. */
function assertNoDoctype(text) {
  const [markup] = text.split('<![CDATA[', 1);
  if (!markup.includes('<!DOCTYPE')) return;
  throw new XmlFileError('xml_has_doctype', 'file has a DOCTYPE declaration, which is not allowed');
}

function createDepthError() {
  return new XmlFileError('xml_too_deep', `file nests more than ${MAX_DEPTH} levels of elements`);
}

function isDeeperThan(node, maxDepth) {
  if (node.type !== 'element') return false;
  return maxDepth === 0 || node.children.some(child => isDeeperThan(child, maxDepth - 1));
}

function parseRoot(text, parseXml) {
  try {
    return parseXml(text).root;
  } catch (error) {
    // The parser is recursive, so thousands of levels exhaust the call stack.
    if (error instanceof RangeError) throw createDepthError();
    const [cause] = error.message.split('\n', 1);
    throw new XmlFileError('xml_malformed', `file is not well-formed XML: ${cause.slice(0, 200)}`);
  }
}

/**
 * Returns the root element, or throws an `XmlFileError`.
 *
 * @param {Uint8Array} bytes
 * @param {ParseXml} parseXml
 */
export function readXmlRoot(bytes, parseXml) {
  assertMarkup(bytes);
  const text = decodeUtf8(bytes);
  assertNoDoctype(text);
  const root = parseRoot(text.trimStart(), parseXml);
  if (isDeeperThan(root, MAX_DEPTH)) throw createDepthError();
  return root;
}

/** The element's name without its namespace prefix. */
export function getLocalName({ name }) {
  return name.slice(name.indexOf(':') + 1);
}

function listChildren(element, localName) {
  return element.children.filter(
    child => child.type === 'element' && getLocalName(child) === localName,
  );
}

/** @param {string} path Local names below `element`, such as `Platnosc/TerminPlatnosci`. */
export function listElements(element, path) {
  let elements = [element];
  for (const localName of path.split('/')) {
    elements = elements.flatMap(parent => listChildren(parent, localName));
  }
  return elements;
}

/** The text of the first element at `path` with its whitespace collapsed, or null. */
export function readText(element, path) {
  const [match] = listElements(element, path);
  return match?.text.replace(/\s+/g, ' ').trim() || null;
}
