const FRAME_STORAGE_KEY = 'preview:hasFrame';

/** A phone draws no focus ring or scroll bar, grows a text area with its text, never scrolls a sheet's frame, and selects nothing while dragging. */
const PHONE_STYLES = `
  input, textarea { outline: none; }
  textarea { field-sizing: content; }
  [role=dialog] > div { overflow: clip !important; }
  * { scrollbar-width: none; }
  body { user-select: none; }
`;

/** react-native-safe-area-context measures the padding of a probe element that uses `env()`. */
const INSET_STYLES = `
  div[style*="safe-area-inset-top"] { padding-top: 47px !important; padding-bottom: 24px !important; }
`;

/** `?frame=1` reserves a phone's status bar and home bar, for the rest of the browser session. */
export function applyPhoneStyles(): void {
  if (new URLSearchParams(location.search).has('frame')) {
    sessionStorage.setItem(FRAME_STORAGE_KEY, 'true');
  }
  const style = document.createElement('style');
  style.textContent =
    PHONE_STYLES +
    (sessionStorage.getItem(FRAME_STORAGE_KEY) ? INSET_STYLES : '');
  document.head.append(style);
}
