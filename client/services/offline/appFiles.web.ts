import { toast } from '@/services/toast';
import { useConnection } from '@/stores/connection';

/** Has `public/worker.js` keep the app's files, and offers a reload once the server has a newer release. */
export function keepAppFiles(): void {
  // Browsers offer workers only over HTTPS and on loopback.
  const workers = navigator.serviceWorker as ServiceWorkerContainer | undefined;
  if (!workers || __DEV__) return;

  const runningScripts = Array.from(document.scripts).flatMap(({ src }) => (src ? new URL(src).pathname : []));
  workers.onmessage = ({ data: files }: MessageEvent<string[]>) => {
    if (Array.isArray(files) && runningScripts.some((script) => !files.includes(script)))
      toast.notice('Muster has been updated', { label: 'Reload', onPress: () => location.reload() });
  };
  // An upgrade drops the socket, so each connection is a time to look. A failed look is repeated at the next.
  useConnection.subscribe(({ state }, before) => {
    if (state !== 'online' || before.state === 'online') return;
    workers
      .register('/app/worker.js', { scope: '/app' })
      .then((registration) => registration.update())
      .catch(() => {});
  });
}
