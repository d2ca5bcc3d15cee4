import { authRoutes } from '@muster/contract';
import { useEffect, useMemo, useState } from 'react';
import { api } from '@/services/api';
import { serverAddress } from '@/services/http/serverAddress';
import { currentAccessToken } from '@/services/session/session';
import { useConnection } from '@/stores/connection';

const RETRIES = 2;

let renewing: Promise<unknown> | undefined;
/** An image's error does not say why, so an ordinary request finds out whether the token has run out, and renews it. */
const renewToken = () => (renewing ??= api(authRoutes.me, {}).finally(() => (renewing = undefined)));

/** An image's source with the person's token. One that fails is tried again with a good token, once online. */
export function useStoredImage(url: string) {
  const isOnline = useConnection(({ state }) => state === 'online');
  const [failure, setFailure] = useState<{ url: string; count: number }>();
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    if (!failure || !isOnline || failure.url !== url || failure.count > RETRIES) return;
    renewToken().then(
      () => setAttempt((count) => count + 1),
      () => {},
    );
  }, [failure, isOnline, url]);

  const source = useMemo(() => {
    // Without a token, as on a start with no network, the picture can still come from the disk.
    const token = currentAccessToken();
    const uri = serverAddress() + url;
    return { uri, cacheKey: uri, headers: token ? { authorization: `Bearer ${token}` } : undefined };
    // eslint-disable-next-line react-hooks/exhaustive-deps -- Each attempt reads the token again.
  }, [url, attempt]);

  const onError = () => setFailure((last) => ({ url, count: last?.url === url ? last.count + 1 : 1 }));
  return { source, attempt, onError };
}
