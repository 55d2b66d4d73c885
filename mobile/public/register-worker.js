// Browsers offer service workers only over HTTPS and on localhost. Without one the app still works online.
addEventListener('load', () => navigator.serviceWorker?.register('/service-worker.js').catch(console.warn));
