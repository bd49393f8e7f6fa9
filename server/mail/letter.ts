import type {Language} from '@fobless/protocol';

type Block = string | {code: string} | {link: string; label: string};

/** A mail as plain strings. Markup is added only here, so an owner's text cannot become any. */
export interface Letter {
  to: string;
  language: Language;
  subject: string;
  blocks: Block[];
}

const escaped = (text: string) =>
  text.replace(/[&<>"']/g, sign => `&#${sign.charCodeAt(0)};`);

function blockHtml(block: Block): string {
  if (typeof block === 'string') {
    return escaped(block);
  }
  return 'code' in block
    ? `<strong style="font-size:32px;letter-spacing:6px">${escaped(block.code)}</strong>`
    : `<a href="${escaped(block.link)}" style="display:inline-block;padding:13px 32px;border-radius:12px;background:#152D5E;color:#FFFFFF;font-weight:700;text-decoration:none">${escaped(block.label)}</a>`;
}

function blockText(block: Block): string {
  if (typeof block === 'string') {
    return block;
  }
  return 'code' in block ? block.code : block.link;
}

export const textOf = ({blocks}: Letter): string =>
  `${blocks.map(blockText).join('\n\n')}\n`;

export const htmlOf = ({language, subject, blocks}: Letter): string =>
  `<!doctype html>
<html lang="${language}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<body style="margin:0">
<div style="max-width:480px;margin:0 auto;padding:24px 16px;font:16px/1.5 system-ui,sans-serif;overflow-wrap:anywhere">
<p style="margin:0 0 24px;padding:16px;border-radius:16px;background:#152D5E;color:#FFFFFF;font-size:20px;font-weight:800">Fobless</p>
<h1 style="font-size:22px;line-height:1.3">${escaped(subject)}</h1>
${blocks.map(block => `<p>${blockHtml(block)}</p>`).join('\n')}
</div>
</body>
</html>
`;
