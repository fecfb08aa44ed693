import type { SeasonEarnings } from '@barrel/domain/rules/earnings';
import { seasonLabel } from '@barrel/domain/rules/season';
import { formatCents } from '@barrel/domain/values/money';
import escapeHtml from 'escape-html';

const STYLE = `
:root { color-scheme: light dark; --page: #f8fafc; --card: #ffffff; --line: #e2e8f0; --edge: #64748b; --text: #0f172a; --muted: #475569 }
@media (prefers-color-scheme: dark) { :root { --page: #0f172a; --card: #1e293b; --line: #334155; --edge: #94a3b8; --text: #f8fafc; --muted: #cbd5e1 } }
body { margin: 0; padding: 40px 20px; background: var(--page); color: var(--text); font: 16px/1.4 system-ui, sans-serif }
main { box-sizing: border-box; max-width: 480px; margin: auto; padding: 24px; border: 1px solid var(--line); border-radius: 20px; background: var(--card); overflow-wrap: anywhere }
main.empty { padding: 40px 24px; border: 1px dashed var(--edge); border-radius: 24px; background: none; text-align: center }
h1 { margin: 0; font-size: 28px; font-weight: 900; line-height: 1.2 }
p, footer { color: var(--muted) }
dl { margin: 20px 0; padding: 20px; border-radius: 16px; background: #2563eb; color: #ffffff }
dt, thead { font-size: 12px; font-weight: 800; letter-spacing: 1px; text-transform: uppercase }
dd { margin: 0; font-size: 32px; font-weight: 900 }
table { width: 100%; border-collapse: collapse; font-variant-numeric: tabular-nums }
thead { color: var(--muted) }
th, td { padding: 12px 0; text-align: left; font-weight: 700 }
tbody tr { border-top: 1px solid var(--line) }
tr > :last-child { text-align: right }
footer { margin-top: 16px; font-size: 13px; text-align: center }
`;

function page(title: string, main: string): string {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex, nofollow">
<title>${escapeHtml(title)}</title>
<style>${STYLE}</style>
</head>
<body>
${main}
<footer>Barrel Racing Record</footer>
</body>
</html>
`;
}

/** All that a viewer may learn of a horse. */
export interface SharedEarnings {
  name: string;
  seasons: SeasonEarnings[];
  startMonth: number;
}

export function earningsPage({ name, seasons, startMonth }: SharedEarnings): string {
  const lifetime = seasons.reduce((total, { cents }) => total + cents, 0);
  const rows = seasons.map(
    ({ season, cents }) =>
      `<tr><th scope="row">${seasonLabel(season, startMonth)}</th><td>${formatCents(cents)}</td></tr>`,
  );
  const table = `<table>
<thead><tr><th scope="col">Season</th><th scope="col">Earnings</th></tr></thead>
<tbody>${rows.join('\n')}</tbody>
</table>`;
  return page(
    `${name}’s earnings`,
    `<main>
<h1>${escapeHtml(name)}</h1>
<dl><dt>Lifetime earnings</dt><dd>${formatCents(lifetime)}</dd></dl>
${rows.length > 0 ? table : '<p>No earnings recorded yet.</p>'}
</main>`,
  );
}

export const NOT_AVAILABLE_PAGE = page(
  'Not available',
  `<main class="empty">
<h1>This record is not available</h1>
<p>Check the link, or ask the horse’s owner for a new one.</p>
</main>`,
);
