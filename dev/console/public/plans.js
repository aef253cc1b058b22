import {postJson, showToast} from './page.js';

export function setUpPlanButtons() {
  for (const button of document.querySelectorAll('#plans button')) {
    const {plan, remainingDays} = button.dataset;
    button.addEventListener('click', async () => {
      await (plan
        ? postJson('/api/plan', {plan})
        : postJson('/api/plan/trial', {remainingDays: Number(remainingDays)}));
      showToast(`Applied: ${button.textContent.trim()}`);
    });
  }
}
