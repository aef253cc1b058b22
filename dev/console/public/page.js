const TOAST_DURATION_MS = 4000;

/** @type {number | undefined} */
let toastTimeout;

/**
 * @param {string} message
 * @param {boolean} [isError]
 */
export function showToast(message, isError = false) {
  const toast = document.getElementById('toast');
  toast.textContent = message;
  toast.classList.toggle('error', isError);
  clearTimeout(toastTimeout);
  toastTimeout = setTimeout(() => toast.replaceChildren(), TOAST_DURATION_MS);
}

/**
 * Returns a copy of a template whose `data-field` elements hold `texts`, as text.
 * @param {string} templateId
 * @param {Record<string, string>} texts
 * @returns {HTMLElement}
 */
export function renderTemplate(templateId, texts) {
  const element = document
    .getElementById(templateId)
    .content.firstElementChild.cloneNode(true);
  for (const field of element.querySelectorAll('[data-field]')) {
    field.textContent = texts[field.dataset.field] ?? '';
  }
  return element;
}

/**
 * @param {HTMLElement} button
 * @param {string} text
 */
export function bindCopyButton(button, text) {
  button.addEventListener('click', async () => {
    await navigator.clipboard.writeText(text);
    showToast(`Copied ${text}`);
  });
}

/**
 * @param {string} path
 * @param {RequestInit} [init]
 */
export async function requestJson(path, init) {
  const response = await fetch(path, init);
  const body = await response.json();
  if (!response.ok) throw new Error(body.error);
  return body;
}

/**
 * @param {string} path
 * @param {object} body
 */
export function postJson(path, body) {
  return requestJson(path, {
    method: 'POST',
    headers: {'Content-Type': 'application/json'},
    body: JSON.stringify(body),
  });
}
