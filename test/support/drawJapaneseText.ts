import {
  beginText,
  endText,
  moveText,
  PDFHexString,
  PDFName,
  PDFString,
  setFontAndSize,
  showText,
} from '@cantoo/pdf-lib';

/** Draws 細胞 in a font that is not embedded, so pdf.js needs its bundled CMaps to read it. */
export function drawJapaneseText(page, { context }) {
  const BaseFont = 'HeiseiMin-W3';
  const CIDSystemInfo = {
    Registry: PDFString.of('Adobe'),
    Ordering: PDFString.of('Japan1'),
    Supplement: 2,
  };
  const FontDescriptor = { Type: 'FontDescriptor', FontName: BaseFont, Flags: 6 };
  const DescendantFonts = [
    { Type: 'Font', Subtype: 'CIDFontType0', BaseFont, CIDSystemInfo, FontDescriptor },
  ];
  const font = {
    Type: 'Font',
    Subtype: 'Type0',
    BaseFont,
    Encoding: 'UniJIS-UCS2-H',
    DescendantFonts,
  };
  page.node.setFontDictionary(PDFName.of('Japanese'), context.register(context.obj(font)));
  page.pushOperators(
    beginText(),
    setFontAndSize('Japanese', 20),
    moveText(150, 400),
    showText(PDFHexString.of('7D3080DE')),
    endText(),
  );
}
