import {bindCopyButton, renderTemplate, requestJson} from './page.js';

const SIGN_IN_CODE_PATTERN = /code\b.*: (\d{6})$/im;

/** @param {{recipients: string[], subject: string, text: string, receivedAt: number}} mail */
function renderMail({recipients, subject, text, receivedAt}) {
  const code = SIGN_IN_CODE_PATTERN.exec(text)?.[1];
  const time = new Date(receivedAt).toLocaleTimeString();
  const element = renderTemplate('mail-template', {
    code,
    subject,
    text,
    envelope: `${recipients.join(', ')} · ${time}`,
  });
  if (code) bindCopyButton(element.querySelector('button'), code);
  else element.querySelector('.code-row').remove();
  return element;
}

let renderedMailsJson = '[]';

/** Renders only after a change, so that an expanded mail stays expanded. */
export async function refreshCapturedMails() {
  const mails = await requestJson('/api/mails');
  const mailsJson = JSON.stringify(mails);
  if (mailsJson === renderedMailsJson) return;
  renderedMailsJson = mailsJson;
  document.getElementById('mails-empty').hidden = mails.length > 0;
  document
    .getElementById('mails')
    .replaceChildren(...mails.toReversed().map(renderMail));
}
