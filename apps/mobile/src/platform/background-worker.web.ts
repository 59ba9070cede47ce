/** Registers the service worker, which lets the app start offline and shows notifications. */
export async function registerBackgroundWorker(): Promise<void> {
  await navigator.serviceWorker.register('/service-worker.js');
  const { active: worker } = await navigator.serviceWorker.ready;

  // On a first visit, files load before the worker can intercept them, so their URLs are sent to it.
  const observer = new PerformanceObserver((entries) => {
    worker?.postMessage({ loadedUrls: entries.getEntries().map(({ name }) => name) });
  });
  observer.observe({ type: 'resource', buffered: true });
}
