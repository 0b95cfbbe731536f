// A browser that hasn't saved the app most likely has no tasks to draw either. It fetches Firebase
// while the rest of the app starts, where a later visit waits until its first screen has drawn.
if (!navigator.serviceWorker?.controller) {
  void Promise.allSettled([import('../src/device/web/backend'), import('../src/services/online')]);
}
