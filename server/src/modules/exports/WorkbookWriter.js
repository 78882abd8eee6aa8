import ExcelJS from 'exceljs';
import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';

const BATCH_SIZE = 1000;
const XML_ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;' };
const XML_FORBIDDEN_PATTERN = /[^\t\n\r\u0020-\uFFFD\u{10000}-\u{10FFFF}]/gu;

/** XLSX reads `_x0041_` as an escaped character. */
function escapeText(text) {
  return text
    .replace(XML_FORBIDDEN_PATTERN, '')
    .replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_')
    .replace(/[&<>]/g, character => XML_ENTITIES[character]);
}

async function* generateSharedStringsXml({ values, count, totalRefs }) {
  yield '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
  yield `<sst xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main" count="${totalRefs}" uniqueCount="${count}">`;
  for (let index = 0; index < count; index += BATCH_SIZE) {
    yield values
      .slice(index, index + BATCH_SIZE)
      .map(text => `<si><t xml:space="preserve">${escapeText(text)}</t></si>`)
      .join('');
    await setImmediate();
  }
  yield '</sst>';
}

/** ExcelJS streams the rows, but builds the XML of all their strings in one blocking call. */
export class WorkbookWriter extends ExcelJS.stream.xlsx.WorkbookWriter {
  constructor(stream) {
    super({ stream, useStyles: true, useSharedStrings: true, creator: 'Parafa' });
  }

  addSharedStrings() {
    const xml = Readable.from(generateSharedStringsXml(this.sharedStrings), { objectMode: false });
    this.zip.append(xml, { name: 'xl/sharedStrings.xml' });
  }
}
