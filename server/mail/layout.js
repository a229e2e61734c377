import { html } from '../html.js';

const factRow = ([label, value]) =>
  html`<tr>
    <th align="left" valign="top" style="padding: 4px 16px 4px 0">${label}</th>
    <td style="padding: 4px 0; white-space: pre-line">${value}</td>
  </tr>`;

// One letter as text and as HTML. Facts are [label, value] pairs; those
// without a value are left out.
export function layOut({ subject, opening, facts = [], link, closing }) {
  const known = facts.filter(([, value]) => value != null && value !== '');
  const lines = known.map(([label, value]) => `${label}: ${value}`).join('\n');
  const page = html`<!doctype html>
    <html lang="en">
      <body style="font: 16px/1.5 sans-serif">
        <p>${opening}</p>
        <table>
          ${known.map(factRow)}
        </table>
        ${link && html`<p><a href="${link}">${link}</a></p>`}
        <p>${closing}</p>
      </body>
    </html>`;
  return {
    subject,
    text: [opening, lines, link, closing].filter(Boolean).join('\n\n'),
    html: `${page}`,
  };
}
