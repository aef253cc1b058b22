const OFFLINE_STORAGE_KEY = 'console:isOffline';

/** @param {string} previewOrigin */
export function setUpPhone(previewOrigin) {
  const preview = document.getElementById('preview');
  const networkButton = document.getElementById('network');
  let isOnline = sessionStorage.getItem(OFFLINE_STORAGE_KEY) !== 'true';

  function renderNetworkState() {
    networkButton.textContent = isOnline ? 'Go offline' : 'Offline: go online';
    networkButton.classList.toggle('offline', !isOnline);
  }
  function sendNetworkState() {
    preview.contentWindow.postMessage(
      {type: 'setOnline', isOnline},
      previewOrigin,
    );
  }
  function loadPreview() {
    preview.src = `${previewOrigin}/?frame=1`;
  }

  networkButton.addEventListener('click', () => {
    isOnline = !isOnline;
    sessionStorage.setItem(OFFLINE_STORAGE_KEY, String(!isOnline));
    renderNetworkState();
    sendNetworkState();
  });
  preview.addEventListener('load', sendNetworkState);
  document.getElementById('reload').addEventListener('click', loadPreview);
  renderNetworkState();
  loadPreview();
}
