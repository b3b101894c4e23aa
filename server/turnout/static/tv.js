// Keeps the television page current: refetches it, counts the timer down and rotates long lists.

const REFRESH_INTERVAL_MS = 4000;
const REQUEST_TIMEOUT_MS = 10000;
const RENDER_INTERVAL_MS = 250;
const PAGE_DURATION_MS = 10000;

// The television's clock may be wrong, so the timer uses only the time since the last response.
let loadedAt = performance.now();

function renderTimer() {
  const timer = document.querySelector('.timer');
  if (!timer) {
    return;
  }
  const elapsedMs = timer.classList.contains('paused') ? 0 : performance.now() - loadedAt;
  const seconds = Math.max(0, Math.ceil(Number(timer.dataset.seconds) - elapsedMs / 1000));
  timer.classList.toggle('expired', seconds === 0);
  timer.querySelector('strong').textContent = [Math.floor(seconds / 60), seconds % 60]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
}

function renderPages() {
  const step = Math.floor(performance.now() / PAGE_DURATION_MS);
  document.querySelectorAll('.panel').forEach(panel => {
    const pages = panel.querySelectorAll('.page');
    pages.forEach((page, index) => {
      page.hidden = index !== step % pages.length;
    });
  });
}

function renderDisplay() {
  renderTimer();
  renderPages();
}

async function fetchBody() {
  // Television browsers are too old for AbortSignal.timeout().
  const controller = new AbortController();
  setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  const response = await fetch(location.href, { signal: controller.signal });
  if (!response.ok) {
    throw new Error(`display request failed with status=${response.status}`);
  }
  return new DOMParser().parseFromString(await response.text(), 'text/html').body;
}

async function refreshDisplay() {
  try {
    document.body.replaceWith(await fetchBody());
    loadedAt = performance.now();
    renderDisplay();
  } catch {
    document.body.classList.add('disconnected');
  }
  setTimeout(refreshDisplay, REFRESH_INTERVAL_MS);
}

renderDisplay();
setInterval(renderDisplay, RENDER_INTERVAL_MS);
setTimeout(refreshDisplay, REFRESH_INTERVAL_MS);
