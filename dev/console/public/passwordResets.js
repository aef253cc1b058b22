import {postJson, renderTemplate, requestJson, showToast} from './page.js';

/** @param {{email: string, oobCode: string}} reset */
function renderReset({email, oobCode}) {
  const element = renderTemplate('reset-template', {
    label: `New password for ${email}`,
  });
  element.querySelector('form').addEventListener('submit', async event => {
    event.preventDefault();
    await postJson('/api/password-resets', {
      oobCode,
      newPassword: element.querySelector('input').value,
    });
    showToast(`The password of ${email} is changed.`);
  });
  return element;
}

let renderedResetsJson = '[]';

/** Renders only after a change, so that typed text stays. */
export async function refreshPasswordResets() {
  const resets = await requestJson('/api/password-resets');
  const resetsJson = JSON.stringify(resets);
  if (resetsJson === renderedResetsJson) return;
  renderedResetsJson = resetsJson;
  document.getElementById('resets-section').hidden = resets.length === 0;
  document
    .getElementById('resets')
    .replaceChildren(...resets.toReversed().map(renderReset));
}
