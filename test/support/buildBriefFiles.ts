import { strToU8, zipSync } from 'fflate';

function drawLine(line, index) {
  const { text, isBold = false, fontSize = 11 } = typeof line === 'string' ? { text: line } : line;
  const escapedText = text.replace(/[()\\]/g, '\\$&');
  return `BT /${isBold ? 'Bold' : 'Body'} ${fontSize} Tf 60 ${780 - index * 22} Td (${escapedText}) Tj ET`;
}

/** Each page is an array of lines: a string, or `{ text, isBold, fontSize }`. */
export function buildPdf(pages, { isEncrypted = false } = {}) {
  const pageReferences = pages.map((_, index) => `${5 + index * 2} 0 R`).join(' ');
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Count ${pages.length} /Kids [${pageReferences}] /MediaBox [0 0 595 842] /Resources << /Font << /Body 3 0 R /Bold 4 0 R >> >> >>`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica-Bold >>',
    ...pages.flatMap((lines, index) => {
      const content = lines.map(drawLine).join('\n');
      return [
        `<< /Type /Page /Parent 2 0 R /Contents ${6 + index * 2} 0 R >>`,
        `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
      ];
    }),
  ];

  let file = '%PDF-1.4\n';
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    crossReferences += `${String(file.length).padStart(10, '0')} 00000 n \n`;
    file += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const hash = `<${'ab'.repeat(32)}>`;
  const encryption = isEncrypted
    ? `/ID [<01> <01>] /Encrypt << /Filter /Standard /V 1 /R 2 /P -4 /O ${hash} /U ${hash} >>`
    : '';
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R ${encryption} >>`;
  return strToU8(`${file}${crossReferences}${trailer}\nstartxref\n${file.length}\n%%EOF`);
}

export function buildDocxParagraph(text, { isBold, fontSize, listLevel } = {}) {
  const numbering =
    listLevel === undefined
      ? ''
      : `<w:numPr><w:ilvl w:val="${listLevel}"/><w:numId w:val="1"/></w:numPr>`;
  const runStyle = (isBold ? '<w:b/>' : '') + (fontSize ? `<w:sz w:val="${fontSize * 2}"/>` : '');
  return `<w:p><w:pPr>${numbering}</w:pPr><w:r><w:rPr>${runStyle}</w:rPr><w:t>${text}</w:t></w:r></w:p>`;
}

export function buildDocxTable(rows) {
  const buildRow = (cells) =>
    cells.map((cell) => `<w:tc>${buildDocxParagraph(cell)}</w:tc>`).join('');
  return `<w:tbl>${rows.map((cells) => `<w:tr>${buildRow(cells)}</w:tr>`).join('')}</w:tbl>`;
}

const NAMESPACE = 'xmlns:w="http://schemas.openxmlformats.org/wordprocessingml/2006/main"';

/** List level 0 is numbered and level 1 is bulleted. */
export function buildDocx(blocks, otherEntries = {}) {
  return zipSync({
    'word/document.xml': strToU8(
      `<w:document ${NAMESPACE}><w:body>${blocks.join('')}</w:body></w:document>`,
    ),
    'word/numbering.xml': strToU8(`<w:numbering ${NAMESPACE}>
      <w:abstractNum w:abstractNumId="0">
        <w:lvl w:ilvl="0"><w:numFmt w:val="decimal"/></w:lvl>
        <w:lvl w:ilvl="1"><w:numFmt w:val="bullet"/></w:lvl>
      </w:abstractNum>
      <w:num w:numId="1"><w:abstractNumId w:val="0"/></w:num>
    </w:numbering>`),
    ...otherEntries,
  });
}
