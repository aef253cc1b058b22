import {
  bindCopyButton,
  postJson,
  renderTemplate,
  requestJson,
  showToast,
} from './page.js';

const SIGN_IN_CODE_PATTERN = /code\b.*: (\d{6})$/im;

const TICKET_TAG_PATTERN = /\[#\d+\]/;

/** @typedef {import('../../mail/smtpServer').CapturedMail} CapturedMail */

/**
 * Answers `mail` as its first recipient, with the reply headers and the quote of a mail client.
 * @param {HTMLFormElement} form
 * @param {CapturedMail} mail
 */
async function sendAnswer(form, mail) {
  await postJson(
    `/api/inbox/compose?mailbox=${encodeURIComponent(mail.from)}`,
    {
      from: mail.recipients[0],
      subject: mail.subject,
      text: `${form.elements.answer.value}\n\n${mail.text.trim().replace(/^/gm, '> ')}`,
      inReplyTo: mail.messageId,
      references: [...mail.references, mail.messageId],
    },
  );
  form.reset();
  showToast('The answer is in the inbox.');
}

/** @param {CapturedMail} mail */
function renderMail(mail) {
  const {recipients, subject, text, attachments, receivedAt} = mail;
  const code = SIGN_IN_CODE_PATTERN.exec(text)?.[1];
  const time = new Date(receivedAt).toLocaleTimeString();
  const element = renderTemplate('mail-template', {
    code,
    subject,
    text,
    envelope: [
      recipients.join(', '),
      time,
      ...attachments.map(({name}) => name),
    ].join(' · '),
    answerLabel: `Answer as ${recipients[0]}`,
  });
  if (code) bindCopyButton(element.querySelector('button'), code);
  else element.querySelector('.code-row').remove();
  const form = element.querySelector('form');
  form.addEventListener('submit', async event => {
    event.preventDefault();
    await sendAnswer(form, mail);
  });
  if (!TICKET_TAG_PATTERN.test(subject)) form.remove();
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
