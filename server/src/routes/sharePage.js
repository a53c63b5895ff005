/** The page that a shared link opens for someone without the app. It needs no script. */
import { BUDGET_LABELS, CATEGORY_LABELS } from '@local-experiences/domain';
import escapeHtml from 'escape-html';
import { readShared } from '../services/collections.js';

const STYLE = `
  :root { color-scheme: light dark; --header: #912338; --accent: #912338; --muted: #666; --line: #eee; }
  @media (prefers-color-scheme: dark) { :root { --header: #5c1624; --accent: #f08fa0; --muted: #b3adaf; --line: #332e30; } }
  body { background: Canvas; margin: 0 auto; max-width: 560px; font: 15px/1.4 Inter, system-ui, sans-serif; overflow-wrap: anywhere; }
  header { padding: 24px 16px 16px; background: var(--header); color: #fff; }
  h1, h2, p { margin: 0; } h1 { font-size: 26px; } h2 { font-size: 16px; }
  a { color: inherit; text-decoration: none; }
  nav { display: flex; flex-wrap: wrap; gap: 8px; margin-top: 16px; }
  nav a { padding: 12px 16px; border: 1px solid #fff; border-radius: 12px; font-weight: 600; }
  nav a:first-child { background: #fff; color: #912338; }
  ol { margin: 0; padding: 0 16px; list-style: none; }
  li > * { display: flex; gap: 12px; align-items: center; padding: 12px 0; border-bottom: 1px solid var(--line); }
  img { flex: none; border-radius: 14px; } li p, .gone { color: var(--muted); } .gone img { filter: grayscale(1); }`;

export const publicUrl = (req, config) => config.publicUrl ?? `${req.protocol}://${req.host}`;

const MARKUP = Symbol('markup');

/** A template in which every value is text, unless it is itself such a template. */
function html(parts, ...values) {
  const toMarkup = (value) => value[MARKUP] ?? escapeHtml(value);
  return {
    [MARKUP]: String.raw(
      { raw: parts },
      ...values.map((value) => [value || ''].flat().map(toMarkup).join('')),
    ),
  };
}

const isGone = (card) => card.isArchived || card.hasEnded;

function itemOf(card) {
  const facts = [
    CATEGORY_LABELS[card.category],
    card.town,
    BUDGET_LABELS[card.budget],
    card.isSample && 'Sample',
  ];
  const content = html`${card.photo && html`<img src="${card.photo.thumbUrl}" alt="" width="120" height="80" loading="lazy" />`}
    <div>
      <h2>${card.title}</h2>
      <p>${isGone(card) ? 'No longer available' : facts.filter(Boolean).join(' · ')}</p>
    </div>`;
  return isGone(card)
    ? html`<li><div class="gone">${content}</div></li>`
    : html`<li><a href="/experiences/${card.id}">${content}</a></li>`;
}

const pageOf = (title, head, body) =>
  html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <title>${title}</title>
        ${head}
        <style>
          ${{ [MARKUP]: STYLE }}
        </style>
      </head>
      <body>
        ${body}
      </body>
    </html>`[MARKUP];

function sharedPage({ name, ownerName, items }, token, origin) {
  const summary = `${items.length} ${items.length === 1 ? 'thing' : 'things'} to do, shared by ${ownerName}`;
  const cover = items.find((card) => card.photo && !isGone(card))?.photo;
  const preview = {
    title: name,
    description: summary,
    type: 'website',
    url: `${origin}/s/${token}`,
    image: cover && origin + cover.cardUrl,
  };
  return pageOf(
    name,
    Object.entries(preview)
      .filter(([, content]) => content)
      .map(([property, content]) => html`<meta property="og:${property}" content="${content}" />`),
    html`<header>
        <h1>${name}</h1>
        <p>${summary}</p>
        <nav>
          <a href="localexperiences://shared/${token}">Open in app</a
          ><a href="/shared/${token}">Open in browser</a>
        </nav>
      </header>
      <main>
        <ol>
          ${items.map(itemOf)}
        </ol>
      </main>`,
  );
}

const REVOKED_PAGE = pageOf(
  'No longer shared',
  '',
  html`<header>
    <h1>No longer shared</h1>
    <p>Ask the sender for a new link.</p>
    <nav><a href="/">Find things to do</a></nav>
  </header>`,
);

export const showSharePage =
  ({ db, now, config }) =>
  async (req, res) => {
    const { token } = req.params;
    const shared = await readShared(db, token, now());
    res.set('Cache-Control', 'no-store').status(shared ? 200 : 404);
    res.send(shared ? sharedPage(shared, token, publicUrl(req, config)) : REVOKED_PAGE);
  };
