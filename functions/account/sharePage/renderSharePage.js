import escapeHtml from 'escape-html';
import { PAGE_STYLE } from './pageStyle.js';
import { renderLine, renderProfile } from './renderFigures.js';

const UNITS = {
  metric: { distance: ['kilometer', 1000, 1], elevation: ['meter', 1, 0] },
  imperial: { distance: ['mile', 1609.344, 1], elevation: ['foot', 0.3048, 0] },
};

const LOGO = `<svg width="36" height="36" viewBox="0 0 64 64" aria-hidden="true">
<rect width="64" height="64" rx="15" fill="#1A1C22"/><circle cx="46" cy="20" r="6" fill="#FF5A36"/>
<path d="M9 41L23 18l7 11 4-4 12 16z" fill="#fff"/>
<path d="M9 49q5.75-5 11.5 0t11.5 0 11.5 0 11.5 0" fill="none" stroke="#7FB0FF" stroke-width="3.5" stroke-linecap="round"/></svg>`;

function formatLength(lengthM, [unit, metresPerUnit, maximumFractionDigits]) {
  if (lengthM === null) return '—';
  const options = { style: 'unit', unit, maximumFractionDigits };
  return new Intl.NumberFormat('en-US', options).format(lengthM / metresPerUnit);
}

function renderStat(label, text) {
  const [value, unit = ''] = text.split(' ');
  return `<div><dt>${label}</dt><dd>${value}<small> ${unit}</small></dd></div>`;
}

function renderPage({ title, description, className, content }) {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="theme-color" content="#101014">
<meta property="og:site_name" content="Headland">
<meta property="og:title" content="${escapeHtml(title)}">
<meta property="og:description" content="${escapeHtml(description)}">
<title>${escapeHtml(title)} · Headland</title>
<style>${PAGE_STYLE}</style>
</head>
<body><main class="${className}"><header>${LOGO}Headland</header>${content}</main></body>
</html>`;
}

export function renderSharePage(shareId, share) {
  const { name, kind, points, profile } = share;
  const { distance, elevation } = UNITS[share.units];
  const distanceText = formatLength(share.distanceM, distance);
  const profileFigure =
    profile.length < 2
      ? ''
      : `<figure><figcaption><span>Elevation</span><span>${formatLength(Math.min(...profile), elevation)} to ${formatLength(Math.max(...profile), elevation)}</span></figcaption>${renderProfile(profile)}</figure>`;
  return renderPage({
    title: name,
    description: `A ${distanceText} ${kind}, shared with you on Headland.`,
    className: kind,
    content: `
<figure>${renderLine(points)}</figure>
<div><h1>${escapeHtml(name)}</h1><p>A ${kind} shared with you</p></div>
<dl>
${renderStat('Distance', distanceText)}
${renderStat('Elevation gain', formatLength(share.gainM, elevation))}
${renderStat('Highest point', formatLength(share.maxEleM, elevation))}
</dl>
${profileFigure}
<a href="headland://share/${shareId}">Open in Headland</a>
<p class="note">With the Headland app you can follow this ${kind} on the map, even offline.</p>`,
  });
}

export function renderMissingPage() {
  const title = 'This link no longer works';
  const description = 'The owner stopped sharing it or deleted it, or the link is incomplete.';
  return renderPage({
    title,
    description,
    className: 'route',
    content: `
<div class="missing">
<svg width="220" height="110" viewBox="0 0 220 110" aria-hidden="true">
<path d="M20 90c30 4 22-44 52-42s20 26 44 22" style="stroke: var(--line)"/>
<path d="M128 65c22-12 14-44 42-42s20 8 32-4" stroke-dasharray="1 12"/>
<circle class="start" cx="20" cy="90" r="7"/></svg>
<h1>${title}</h1><p>${description} Ask for a new link.</p></div>`,
  });
}
