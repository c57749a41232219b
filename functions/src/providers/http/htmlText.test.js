import { convertHtmlToText, convertTextToHtml } from './htmlText.js';

test.each([
  ['<div>One<br></div><div><br>\r\n</div><div>Two</div>', 'One\n\nTwo'],
  ['<style>p{margin:0}</style><h1>Plan</h1><p>Q&amp;A</p><img src="logo.png">', 'Plan\nQ&A'],
  ['<a href="https://example.test/a">Agenda</a>', 'Agenda (https://example.test/a)'],
  ['<a href="https://example.test/a">https://example.test/a</a>', 'https://example.test/a'],
  ['<table><tr><td>Room</td><td>4</td></tr></table>', 'Room\n4'],
])('converts %j to text', (html, expectedText) => {
  expect(convertHtmlToText(html)).toBe(expectedText);
});

test('keeps markup characters, blank lines and indentation through HTML', () => {
  const text = 'Use <b> & "quotes"\n\n\n  indented   text';
  expect(convertHtmlToText(convertTextToHtml(text))).toBe(text);
});
