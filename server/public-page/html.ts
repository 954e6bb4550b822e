import escape from 'escape-html';
import { colors, radii } from '@/constants/theme';
import { limits } from '@/domain/limits';
import { initialsOf } from '@/domain/people/names';
import type { Language, Page } from '@/domain/records';
import type { Settings } from '../settings';
import { words, type Problem } from './words';

const STYLE = `
  * { box-sizing: border-box }
  body { margin: 0; background: ${colors.page}; color: ${colors.text}; font: 16px/1.45 system-ui, sans-serif; overflow-wrap: anywhere }
  main { max-width: 560px; margin: 0 auto; padding: 32px 16px }
  header { display: flex; gap: 14px; align-items: center }
  h1 { font-size: 26px; line-height: 1.2; margin: 0 }
  h2 { font-size: 18px; margin: 0 }
  .badge { flex: none; display: grid; place-items: center; width: 56px; height: 56px; border-radius: 50%; background: ${colors.sand}; color: ${colors.navy}; font-size: 20px; font-weight: 700 }
  .about { white-space: pre-line }
  .card { display: grid; gap: 14px; margin-top: 20px; padding: 16px; border-radius: ${radii.card}px; background: ${colors.card} }
  .card p { margin: 0 }
  label, footer { color: ${colors.muted}; font-size: 14px }
  input[type=text], textarea { display: block; width: 100%; margin-top: 4px; padding: 12px; border: 1px solid ${colors.outline}; border-radius: ${radii.control}px; background: ${colors.card}; color: ${colors.text}; font: 16px/1.4 system-ui, sans-serif; resize: vertical }
  .consent { display: flex; gap: 12px; align-items: center; min-height: 44px; color: ${colors.text} }
  .consent input { flex: none; width: 24px; height: 24px; margin: 0; accent-color: ${colors.navy} }
  button { padding: 16px; border: 0; border-radius: ${radii.card}px; background: ${colors.navy}; color: ${colors.onNavy}; font: 600 16px system-ui, sans-serif; cursor: pointer }
  .problem { color: ${colors.danger}; font-size: 14px }
  .extra { position: absolute; left: -9999px }
  footer { margin-top: 16px }
  a { color: ${colors.navy} }`;

const documentOf = (language: Language, title: string, body: string) => `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escape(title)}</title>
<style>${STYLE}</style>
</head>
<body><main>${body}</main></body>
</html>`;

function ownPage({ language, displayName, about }: Page, body: string) {
  const title = displayName || words[language].heading;
  const badge =
    displayName &&
    `<span class="badge" aria-hidden="true">${escape(initialsOf(displayName).join(''))}</span>`;
  return documentOf(
    language,
    title,
    `<header>${badge}<h1>${escape(title)}</h1></header><p class="about">${escape(about)}</p>${body}`,
  );
}

export function formPage(
  page: Page,
  settings: Settings,
  typed: Record<string, unknown> = {},
  problems: Problem[] = [],
) {
  const text = words[page.language];
  const value = (name: string) => escape(typeof typed[name] === 'string' ? typed[name] : '');
  const problem = (name: Problem) =>
    problems.includes(name)
      ? `<p class="problem" id="${name}-problem" role="alert">${text.problems[name]}</p>`
      : '';
  const named = (name: Problem) =>
    `name="${name}"${problems.includes(name) ? ` aria-invalid="true" aria-describedby="${name}-problem"` : ''}`;
  const line = (name: 'name' | 'contact') =>
    `<div><label>${text[name]}<input type="text" ${named(name)} value="${value(name)}" maxlength="${limits[name]}" required></label>${problem(name)}</div>`;
  const policy = settings.PRIVACY_URL
    ? ` <a href="${escape(settings.PRIVACY_URL)}" rel="noreferrer">${text.policy}</a>`
    : '';

  return ownPage(
    page,
    `<form class="card" method="post" action="/p/${page.slug}">
  <h2>${text.heading}</h2>${problem('rate')}${problem('failed')}
  ${line('name')}
  ${line('contact')}
  <div><label for="message">${text.message}</label><textarea id="message" ${named('message')} rows="5" maxlength="${limits.message}">\n${value('message')}</textarea>${problem('message')}</div>
  <div class="extra" aria-hidden="true"><input type="text" name="website" tabindex="-1" autocomplete="off"></div>
  <div><label class="consent"><input type="checkbox" ${named('consent')} required${typed.consent && !problems.includes('consent') ? ' checked' : ''}>${text.consent}</label>${problem('consent')}</div>
  <button>${text.send}</button>
</form>
<footer>${text.operator} ${escape(settings.OPERATOR_NAME)}.${policy}</footer>`,
  );
}

export function sentPage(page: Page) {
  const { sent, sentNote } = words[page.language];
  return ownPage(page, `<div class="card" role="status"><h2>${sent}</h2><p>${sentNote}</p></div>`);
}

/** In both languages, since there is no page to say which is wanted. */
function noticePage(wording: (text: typeof words.ru) => [string, string]) {
  const [[title, note], [englishTitle, englishNote]] = [wording(words.ru), wording(words.en)];
  return documentOf(
    'ru',
    title,
    `<div class="card"><h1>${title}</h1><p>${note}</p><p lang="en">${englishTitle}. ${englishNote}</p></div>`,
  );
}

export const notFoundPage = noticePage((text) => [text.notFound, text.notFoundNote]);
export const problemPage = (problem: Problem) =>
  noticePage((text) => [text.heading, text.problems[problem]]);
