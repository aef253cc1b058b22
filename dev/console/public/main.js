import {refreshCapturedMails} from './capturedMails.js';
import {renderLogins} from './logins.js';
import {setUpMailForm} from './mailForm.js';
import {requestJson, showToast} from './page.js';
import {refreshPasswordResets} from './passwordResets.js';
import {setUpPhone} from './phone.js';
import {setUpPlanButtons} from './plans.js';

const REFRESH_INTERVAL_MS = 700;

async function refreshRepeatedly() {
  const results = await Promise.allSettled([
    refreshCapturedMails(),
    refreshPasswordResets(),
  ]);
  document.getElementById('disconnected').hidden = results.every(
    ({status}) => status === 'fulfilled',
  );
  setTimeout(refreshRepeatedly, REFRESH_INTERVAL_MS);
}

// Reports the failure of any event handler.
window.addEventListener('unhandledrejection', ({reason}) =>
  showToast(reason.message, true),
);

const setup = await requestJson('/api/setup');
setUpPhone(setup.previewOrigin);
renderLogins(setup.logins, setup.password);
setUpMailForm(setup.mailboxAddress, setup.mailPresets);
setUpPlanButtons();
await refreshRepeatedly();
