export function watchConnection(report) {
  const listener = () => report(navigator.onLine);
  const events = ['online', 'offline'];
  events.forEach((name) => window.addEventListener(name, listener));
  listener();
  return () => events.forEach((name) => window.removeEventListener(name, listener));
}
