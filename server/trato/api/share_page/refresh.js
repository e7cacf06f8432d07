const REFRESH_INTERVAL_MS = 3000;
const REFRESH_TIMEOUT_MS = 8000;
const LINK_CLOSED_STATUS = 410;

/** Replaces only the sections that changed, so that focus and text selection survive. */
function updateSections(html) {
  const main = document.querySelector("main");
  const newDocument = new DOMParser().parseFromString(html, "text/html");
  const newMain = newDocument.querySelector("main");
  document.title = newDocument.title;
  if (newMain.children.length !== main.children.length) return main.replaceWith(newMain);
  [...newMain.children].forEach((section, index) => {
    if (!section.isEqualNode(main.children[index])) main.children[index].replaceWith(section);
  });
}

async function refreshPage() {
  let isClosed = false;
  let isConnected = false;
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REFRESH_TIMEOUT_MS);
  try {
    const response = await fetch(window.location.href, { signal: controller.signal });
    if (response.ok || response.status === LINK_CLOSED_STATUS) {
      updateSections(await response.text());
      isConnected = true;
      isClosed = !response.ok;
    }
  } catch {
    // The warning below reports the failure, and the next refresh retries.
  }
  clearTimeout(timer);
  document.getElementById("connection-warning").hidden = isConnected;
  document.body.classList.toggle("disconnected", !isConnected);
  if (!isClosed) setTimeout(refreshPage, REFRESH_INTERVAL_MS);
}

setTimeout(refreshPage, REFRESH_INTERVAL_MS);
