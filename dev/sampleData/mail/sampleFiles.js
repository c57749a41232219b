import { drawSampleImage } from './sampleImages.js';

const createAttachment = (name, contentType, content) => ({
  name,
  contentType,
  content: Buffer.from(content).toString('base64'),
});

/** Creates the attachment of a seed: a PDF page with `lines` of ASCII text without parentheses. */
export function createPdfAttachment(name, lines) {
  const stream = `BT /F1 14 Tf 24 TL 72 780 Td ${lines.map((line) => `(${line}) '`).join(' ')} ET`;
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 4 0 R /Resources << /Font << /F1 5 0 R >> >> >>',
    `<< /Length ${stream.length} >>\nstream\n${stream}\nendstream`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
  ];
  const entryCount = objects.length + 1;
  let body = '%PDF-1.4\n';
  let table = `xref\n0 ${entryCount}\n0000000000 65535 f \n`;
  for (const [index, object] of objects.entries()) {
    table += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  const trailer = `trailer\n<< /Size ${entryCount} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`;
  return createAttachment(name, 'application/pdf', body + table + trailer);
}

export const createCsvAttachment = (name, lines) =>
  createAttachment(name, 'text/csv', lines.join('\r\n'));

export const createImageAttachment = (name) =>
  createAttachment(`${name}.png`, 'image/png', drawSampleImage(name));
