import {bindCopyButton, postJson, requestJson, showToast} from './page.js';

/** @typedef {{label: string, from: string, subject: string, text: string, isAutomatic?: boolean}} MailPreset */

const form = document.getElementById('mail-form');
const presetList = document.getElementById('presets');
const fileInput = document.getElementById('mail-files');
const {from, subject, text, isAutomatic} = form.elements;

/** @param {MailPreset} preset */
function renderPreset(preset) {
  const button = document.createElement('button');
  button.textContent = preset.label;
  button.addEventListener('click', () => {
    from.value = preset.from;
    subject.value = preset.subject;
    text.value = preset.text;
    isAutomatic.checked = preset.isAutomatic ?? false;
    for (const sibling of presetList.children)
      sibling.ariaPressed = String(sibling === button);
  });
  return button;
}

/** @param {SubmitEvent} event */
async function sendForm(event) {
  event.preventDefault();
  await postJson('/api/inbox/compose', {
    from: from.value,
    subject: subject.value,
    text: text.value,
    isAutomatic: isAutomatic.checked,
  });
  showToast('The mail is in the inbox.');
}

async function sendFiles() {
  const files = [...fileInput.files];
  fileInput.value = '';
  for (const file of files) {
    await requestJson('/api/inbox', {method: 'POST', body: file});
    showToast(`${file.name} is in the inbox.`);
  }
}

/**
 * @param {string} mailboxAddress
 * @param {MailPreset[]} presets
 */
export function setUpMailForm(mailboxAddress, presets) {
  document.getElementById('mailbox-address').textContent = mailboxAddress;
  presetList.append(...presets.map(renderPreset));
  presetList.firstElementChild.click();
  form.addEventListener('submit', sendForm);
  fileInput.addEventListener('change', sendFiles);
  document
    .getElementById('choose-file')
    .addEventListener('click', () => fileInput.click());

  const command = `curl --data-binary @mail.eml ${location.origin}/api/inbox`;
  document.getElementById('curl-command').textContent = command;
  bindCopyButton(document.getElementById('copy-curl'), command);
}
