import {bindCopyButton, renderTemplate} from './page.js';

/**
 * @param {{name: string, role: string, email: string}[]} logins
 * @param {string} password
 */
export function renderLogins(logins, password) {
  const rows = [
    ...logins.map(({name, role, email}) => ({name, role, value: email})),
    {name: 'Password for all', value: password},
  ];
  for (const row of rows) {
    const element = renderTemplate('login-template', row);
    bindCopyButton(element.querySelector('button'), row.value);
    document.getElementById('logins').append(element);
  }
}
