:root {
  color-scheme: dark;
  --navy: #0b1220;
  --surface: #122033;
  --muted-surface: #1a2a3d;
  --border: #2c3e55;
  --text: #f8fafc;
  --secondary-text: #a3b1c6;
  --gold: #d4af37;
  --danger: #ff8a8e;
}

* {
  box-sizing: border-box;
}

[hidden] {
  display: none !important;
}

body {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 32px;
  min-height: 100vh;
  margin: 0;
  padding: 16px 32px;
  background: linear-gradient(150deg, var(--navy) 30%, #1a2b4a);
  color: var(--text);
  font:
    14px/1.45 system-ui,
    sans-serif;
}

.phone {
  position: relative;
  flex: none;
  padding: 11px;
  border-radius: 58px;
  background: #02050b;
  box-shadow:
    0 0 0 2px #3a4a61,
    0 24px 60px #0009;
}

.phone iframe {
  display: block;
  border: 0;
  border-radius: 47px;
  background: var(--surface);
}

.phone-island,
.phone-home-bar {
  position: absolute;
  left: 50%;
  translate: -50%;
  border-radius: 20px;
  pointer-events: none;
}

.phone-island {
  top: 21px;
  width: 112px;
  height: 30px;
  background: #02050b;
}

.phone-home-bar {
  bottom: 19px;
  width: 132px;
  height: 5px;
  background: #7c8799;
}

main {
  display: grid;
  flex: 1 1 360px;
  grid-template-columns: repeat(auto-fit, minmax(max(340px, 45%), 1fr));
  gap: 16px;
  max-width: 960px;
}

header,
.alert {
  grid-column: 1 / -1;
}

header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 10px;
  padding: 12px 0 4px;
}

h1 {
  flex: 1;
  margin: 0;
  font-size: 22px;
  white-space: nowrap;
}

h1 span {
  margin-left: 4px;
  color: var(--gold);
  font-weight: 400;
}

h2 {
  margin: 0 0 6px;
  font-size: 16px;
}

.column {
  display: grid;
  align-content: start;
  gap: 16px;
}

section {
  padding: 16px 18px;
  border: 1px solid var(--border);
  border-radius: 18px;
  background: var(--surface);
  overflow-wrap: anywhere;
}

ul {
  margin: 0;
  padding: 0;
  list-style: none;
}

li {
  padding: 8px 0;
}

li + li {
  border-top: 1px solid var(--border);
}

#mails {
  max-height: 340px;
  overflow-y: auto;
}

.row {
  display: flex;
  align-items: center;
  gap: 12px;
}

.reset {
  align-items: flex-end;
}

.grow {
  flex: 1;
  min-width: 0;
}

.hint {
  display: block;
  margin: 0;
  color: var(--secondary-text);
  font-size: 13px;
}

.chip:not(:empty) {
  margin-left: 4px;
  padding: 2px 8px;
  border-radius: 10px;
  background: #60a5fa3d;
  color: #bfdbfe;
  font-size: 12px;
}

code,
.code {
  font-family: ui-monospace, monospace;
}

code {
  font-size: 12px;
}

.code {
  color: var(--gold);
  font-size: 32px;
  letter-spacing: 0.18em;
}

li + li .code {
  color: var(--secondary-text);
  font-size: 18px;
}

summary {
  list-style: none;
  cursor: pointer;
}

summary:hover {
  color: var(--gold);
}

.mail-text {
  margin: 8px 0 0;
  white-space: pre-wrap;
}

button,
input,
textarea {
  border: 1px solid var(--border);
  border-radius: 10px;
  color: inherit;
  font: inherit;
}

button {
  flex: none;
  padding: 8px 14px;
  background: var(--muted-surface);
  font-weight: 600;
  cursor: pointer;
}

button:hover {
  filter: brightness(1.2);
}

button:active {
  filter: brightness(0.9);
}

:focus-visible {
  outline: 2px solid var(--gold);
  outline-offset: 1px;
}

button.primary {
  border-color: var(--gold);
  background: var(--gold);
  color: var(--navy);
}

#mails li + li button {
  border-color: var(--border);
  background: var(--muted-surface);
  color: inherit;
}

button.offline,
.alert {
  border: 1px solid var(--danger);
  background: #f871713d;
  color: #fecaca;
}

.alert {
  margin: 0;
  padding: 10px 18px;
  border-radius: 12px;
}

.presets,
.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.presets {
  margin: 14px 0;
}

.presets button {
  padding: 5px 12px;
  border-radius: 20px;
  font-size: 13px;
}

.presets [aria-pressed='true'] {
  border-color: var(--gold);
  color: var(--gold);
}

#mail-form {
  display: grid;
  gap: 12px;
}

label {
  display: grid;
  gap: 4px;
  color: var(--secondary-text);
  font-size: 13px;
}

label.checkbox {
  display: flex;
  align-items: center;
  gap: 6px;
}

input,
textarea {
  min-width: 0;
  padding: 8px 12px;
  background: var(--navy);
  color: var(--text);
  font-size: 14px;
  accent-color: var(--gold);
  resize: vertical;
}

#toast:not(:empty) {
  position: fixed;
  right: 24px;
  bottom: 12px;
  max-width: 480px;
  padding: 12px 18px;
  border-radius: 12px;
  background: var(--text);
  color: var(--navy);
  font-weight: 600;
  white-space: pre-wrap;
}

#toast.error {
  background: #fee2e2;
  color: #991b1b;
}
