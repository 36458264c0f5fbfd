/** The report is ink on white whatever the app's theme, since it is for paper. */
import { html, type Markup } from '../../markup';
import type { ShapeName } from '../chart/shapes';

type Paint = Record<string, string | number>;

const SIGN = { stroke: '#2c362a', 'stroke-linecap': 'round' };

/** Bars differ in fill and outline as well as colour, so the chart survives a black and white printer. */
const PAINTS: Record<ShapeName, Paint | Paint[]> = {
  rule: { stroke: '#e4e5df' },
  change: { stroke: '#aab0a4' },
  band: { fill: '#eeefe9' },
  met: { fill: '#5b7a3e' },
  close: { fill: '#dde6cb', stroke: '#5b7a3e' },
  under: { fill: '#f0d9c8', stroke: '#9a5634' },
  travel: { fill: '#fff', stroke: '#5e6858' },
  running: { fill: '#fff', stroke: '#5b7a3e', 'stroke-dasharray': '3 2' },
  unconfirmed: { fill: '#e4e5df', stroke: '#5e6858' },
  'not-counted': { stroke: '#aab0a4' },
  stripes: [
    { stroke: '#fff', 'stroke-width': 2.4 },
    { stroke: '#5e6858', 'stroke-width': 0.6 },
  ],
  'fold-gap': { stroke: '#fff', 'stroke-width': 4 },
  fold: { stroke: '#828878', 'stroke-width': 0.7 },
  'met-sign': { ...SIGN, stroke: '#fff', 'stroke-width': 1.4 },
  'close-sign': SIGN,
  'under-sign': SIGN,
  'travel-sign': SIGN,
  edge: { stroke: '#fff', 'stroke-width': 3, 'stroke-opacity': 0.75 },
  average: { stroke: '#2c362a', 'stroke-width': 1.6 },
  goal: { stroke: '#2c362a', 'stroke-width': 1.2, 'stroke-dasharray': '5 4' },
  flag: { fill: '#2c362a', stroke: '#2c362a' },
};

export function painted(shapes: Record<ShapeName, string>): Markup[] {
  return Object.entries(shapes).flatMap(([name, d]) =>
    [PAINTS[name as ShapeName]].flat().map((paint) => {
      const attributes = Object.entries(paint).map(([key, value]) => html` ${key}="${value}"`);
      return html`<path class="${name}" d="${d}" ${attributes} />`;
    }),
  );
}

export const REPORT_STYLE = html`<style>
  @page {
    margin: 14mm;
  }
  * {
    box-sizing: border-box;
    margin: 0;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  body {
    max-width: 182mm;
    margin: 0 auto;
    color: #2c362a;
    background: #fff;
    font:
      9pt/1.3 Inter,
      system-ui,
      sans-serif;
  }
  @media screen {
    body {
      padding: 24px 16px;
    }
  }
  h1 {
    font:
      italic 500 24pt/1.15 'Cormorant Garamond',
      Georgia,
      serif;
    font-synthesis: none;
  }
  h2 {
    margin: 12pt 0 4pt;
    font-size: 10.5pt;
  }
  header p {
    overflow-wrap: anywhere;
  }
  .dates {
    margin: 2pt 0;
    font-size: 12pt;
    font-weight: 600;
  }
  .note,
  dt,
  small {
    color: #5e6858;
    font-size: 8pt;
  }
  p.note {
    margin-top: 3pt;
  }
  .basis {
    margin-top: 7pt;
    padding-left: 8pt;
    border-left: 2pt solid #5b7a3e;
  }
  .basis b {
    display: inline-block;
    min-width: 28pt;
  }
  .none {
    margin-top: 12pt;
  }
  dl {
    display: grid;
    grid-template-columns: repeat(3, 1fr);
    gap: 6pt;
    margin-top: 12pt;
  }
  dl:has(> :nth-child(7)) {
    grid-template-columns: repeat(4, 1fr);
  }
  @media screen and (max-width: 640px) {
    dl,
    dl:has(> :nth-child(7)) {
      grid-template-columns: repeat(2, 1fr);
    }
  }
  dl div {
    padding: 4pt 8pt;
    border: 1px solid #d5d7cf;
    border-radius: 8pt;
  }
  dd b,
  dd small {
    display: block;
  }
  dd b {
    font-size: 14pt;
    white-space: nowrap;
  }
  svg {
    display: block;
    width: 100%;
    fill: none;
    stroke-linejoin: round;
  }
  text {
    fill: #5e6858;
    font-size: 10px;
  }
  ul {
    columns: 150pt 3;
    column-gap: 14pt;
    padding: 0;
    list-style: none;
    font-size: 8pt;
    font-variant-numeric: tabular-nums;
  }
  li {
    display: flex;
    gap: 4pt;
    padding: 1pt 0;
    border-bottom: 1px solid #e4e5df;
    break-inside: avoid;
    white-space: nowrap;
  }
  li b {
    margin-left: auto;
  }
  li small {
    min-width: 24pt;
    text-align: right;
  }
  footer {
    margin-top: 10pt;
    padding-top: 7pt;
    border-top: 1px solid #d5d7cf;
  }
  .notes h2 {
    break-after: avoid;
  }
  .care {
    break-inside: avoid;
    margin-top: 4pt;
    overflow-wrap: anywhere;
  }
  .care bdi {
    white-space: pre-wrap;
  }
</style>`;
