import {createHash} from 'node:crypto';
import {languageSchema, SIGN_IN_LINK, type Language} from '@fobless/protocol';
import type {FastifyInstance} from 'fastify';
import {TEXTS} from '../mail/texts';

export const SIGN_IN_PAGE = '/sign-in';

const SCRIPT = `
const token = new URLSearchParams(location.hash.slice(1)).get('token');
document.getElementById(token ? 'incomplete' : 'complete').remove();
if (token) {
  const link = '${SIGN_IN_LINK}?token=' + encodeURIComponent(token);
  document.querySelector('a').href = link;
  document.getElementById('complete').hidden = false;
  location.href = link;
}`;

const STYLE = `
:root {color-scheme: light dark; --ground: #FFFFFF; --text: #111827; --muted: #64748B; --primary: #152D5E}
@media (prefers-color-scheme: dark) {
  :root {--ground: #0B1320; --text: #FFFFFF; --muted: #94A3B8; --primary: #2563EB}
}
body {margin: 0; min-height: 90vh; display: grid; place-items: center; background: var(--ground); color: var(--text); font: 16px/1.5 system-ui, sans-serif}
main {max-width: 343px; padding: 16px; text-align: center}
h1 {margin: 0 0 24px; font-size: 26px; line-height: 1.2}
p {margin: 24px 0 0; color: var(--muted)}
a {display: block; padding: 13px; border-radius: 12px; background: var(--primary); color: #FFFFFF; font-weight: 700; text-decoration: none}`;

const hashOf = (source: string) =>
  `'sha256-${createHash('sha256').update(source).digest('base64')}'`;

const POLICY = `default-src 'none'; script-src ${hashOf(SCRIPT)}; style-src ${hashOf(STYLE)}; frame-ancestors 'none'`;

function pageIn(language: Language): string {
  const {title, button, hint, incomplete} = TEXTS[language].signInPage;
  return `<!doctype html>
<html lang="${language}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title>
<style>${STYLE}</style>
<main>
  <h1>${title}</h1>
  <div id="complete" hidden><a>${button}</a><p>${hint}</p></div>
  <p id="incomplete">${incomplete}</p>
</main>
<script>${SCRIPT}</script>
</html>`;
}

/** Where the mailed link leads. It only hands the token to the app, so a mail scanner spends nothing. */
export function addSignInPage(app: FastifyInstance) {
  app.get(SIGN_IN_PAGE, {schema: {hide: true}}, ({headers}, reply) => {
    const preferred = headers['accept-language']?.slice(0, 2);
    reply
      .header('content-security-policy', POLICY)
      .type('text/html; charset=utf-8')
      .send(pageIn(languageSchema.catch('en').parse(preferred)));
  });
}
