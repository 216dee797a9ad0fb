// Model-written imitations of each app's clipboard markup, not captures.

function renderKatex(latex) {
  return `<span class="katex"><span class="katex-mathml"><math><semantics><mi>x</mi>
    <annotation encoding="application/x-tex">${latex}</annotation></semantics></math></span>
    <span class="katex-html" aria-hidden="true">x2</span></span>`;
}

function renderDocsParagraph(text, style = '') {
  return `<p dir="ltr"><span style="font-weight:400;background-color:transparent;white-space:pre-wrap;${style}">${text}</span></p>`;
}

function wrapInDocsRoot(html) {
  return `<meta charset="utf-8"><b style="font-weight:normal" id="docs-internal-guid-1">${html}</b>`;
}

function renderWordItem(level, marker, text) {
  return `<p class=MsoListParagraph style='text-indent:-18.0pt;mso-list:l0 level${level} lfo1'><![if !supportLists]><span
    style='mso-list:Ignore'>${marker}<span>&nbsp;&nbsp; </span></span><![endif]>${text}<o:p></o:p></p>\n`;
}

export const HTML_SAMPLES = [
  {
    name: 'a chat answer’s headings and lists',
    html: '<h4>Steps</h4><ol start="2"><li><p><strong>Plan</strong></p><ul><li>Read</li></ul></li></ol>',
    expected: '### Steps\n\n2. **Plan**\n   - Read',
  },
  {
    name: 'a chat answer’s code block',
    html: `<pre><div><div>python</div><button>Copy code</button><div><code class="hljs language-python"><span>if</span> x:\n    y()\n</code></div></div></pre>`,
    expected: '```python\nif x:\n    y()\n```',
  },
  {
    name: 'a chat answer’s checkboxes',
    html: '<ul><li><input type="checkbox" checked disabled> Done</li><li>[ ] Open</li><li>Plain</li></ul>',
    expected: '- [x] Done\n- [ ] Open\n- Plain',
  },
  {
    name: 'typeset formulas',
    html: `<p>So ${renderKatex('x^2')} grows</p><p><span class="katex-display">${renderKatex('y=1')}</span></p>`,
    expected: 'So $x^2$ grows\n\n$$y=1$$',
  },
  {
    name: 'formulas left as text',
    html: '<p><b>So</b> \\(x^2\\) costs $5 and $10, not <code>$y$</code></p><p>\\[y=1\\]</p>',
    expected: '**So** $x^2$ costs \\$5 and \\$10, not `$y$`\n\n$$y=1$$',
  },
  {
    name: 'Google Docs text styles',
    html: wrapInDocsRoot(
      `<h2>Title</h2>${renderDocsParagraph('Plain')}<br>${renderDocsParagraph('Bold', 'font-weight:700')}${renderDocsParagraph('Key', 'background-color:#ffff00')}`,
    ),
    expected: '## Title\n\nPlain\n\n**Bold**\n\n<mark>Key</mark>',
  },
  {
    name: 'a Google Docs nested list',
    html: wrapInDocsRoot(
      `<ul><li aria-level="1">${renderDocsParagraph('One')}</li><ul><li aria-level="2">${renderDocsParagraph('Two')}</li></ul></ul>`,
    ),
    expected: '- One\n  - Two',
  },
  {
    name: 'a Google Docs checklist',
    html: wrapInDocsRoot(
      `<ul><li role="checkbox" aria-checked="true" style="text-decoration:line-through"><img alt="checked">${renderDocsParagraph('Done', 'text-decoration:line-through')}</li></ul>`,
    ),
    expected: '- [x] Done',
  },
  {
    name: 'a Word nested list',
    html: `<p class=MsoTitle>Plan</p><p class=MsoNormal><o:p>&nbsp;</o:p></p>
      ${renderWordItem(1, '1.', 'One')}${renderWordItem(2, 'o', 'Nested')}${renderWordItem(1, '2.', 'Two')}
      <p class=MsoNormal>Then</p>${renderWordItem(1, '·', 'Bullet')}`,
    expected: '# Plan\n\n1. One\n   - Nested\n2. Two\n\nThen\n\n- Bullet',
  },
  {
    name: 'superscripts and subscripts',
    html: '<p>10<sup>-3</sup> g of CO<sub>2</sub> on the 4<sup>th</sup>, e<sup>kt</sup></p>',
    expected: '10⁻³ g of CO₂ on the 4th, e^(kt)',
  },
  {
    name: 'merged spreadsheet cells',
    html: '<table><tr><td colspan="2">A</td><td>B</td></tr><tr><td rowspan="2">C</td><td>1</td><td>2</td></tr><tr><td>3</td><td>4</td></tr></table>',
    expected: '|A||B|\n|-|-|-|\n|C|1|2|\n||3|4|',
  },
  {
    name: 'blocks inside table cells',
    html: '<table><tr><th><h3>A</h3></th><th>B</th></tr><tr><td><ul><li>one</li></ul></td><td>two</td></tr></table>',
    expected: '|A|B|\n|-|-|\n|one|two|',
  },
  {
    name: 'list numbers that are not consecutive',
    html: `<ol><li>A</li><li value="4">B</li><li>C</li></ol><ol reversed><li>D</li><li>E</li></ol>
      ${renderWordItem(1, '7.', 'F')}${renderWordItem(1, '9.', 'G')}`,
    expected: '1. A\n4. B\n5. C\n2. D\n1. E\n7. F\n9. G',
  },
  {
    name: 'list markers that a note cannot display',
    html: `<ol type="I" start="4"><li>A</li></ol><table><tr><td><ol start="3"><li>B</li></ol></td><td>C</td></tr></table>
      ${renderWordItem(1, '(b)', 'D')}${renderWordItem(1, '2.1', 'E')}`,
    expected: '- IV. A\n\n|3. B|C|\n|-|-|\n\n- (b) D\n- 2.1 E',
  },
  {
    name: 'footnotes',
    html: '<p>Loss.<sup><a href="#fn2">2</a></sup></p><section class="footnotes"><ol><li id="fn2" value="2">Ibid.</li></ol></section>',
    expected: 'Loss.²\n\n2. Ibid.',
  },
  {
    name: 'MathML with no LaTeX source',
    html: '<p><math><mfrac><mn>1</mn><msup><mn>10</mn><mn>3</mn></msup></mfrac></math></p>',
    expected: '(1/10³)',
  },
  { name: 'one spreadsheet cell', html: '<table><tr><td>42</td></tr></table>', expected: '42' },
];
