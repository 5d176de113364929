// Updates an active job's page in place. A periodic reload would interrupt a screen reader.

const POLL_INTERVAL_MS = 2000;
const UPDATED_SELECTORS = ['title', 'h1', 'label[for="progress"]', '#progress'];

async function updateProgress() {
  const response = await fetch(location.href, { headers: { Accept: 'text/html' } });
  const page = new DOMParser().parseFromString(await response.text(), 'text/html');
  if (page.getElementById('progress') === null) {
    location.reload();
    return;
  }
  for (const selector of UPDATED_SELECTORS) {
    document.querySelector(selector).replaceWith(page.querySelector(selector));
  }
}

setInterval(updateProgress, POLL_INTERVAL_MS);
