import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {describeAuthError} from '../describeAuthError';

interface AuthRequest {
  isBusy: boolean;
  /** Why the last request failed, in the user's words. */
  error: string | null;
  runRequest: (request: () => Promise<void>) => Promise<void>;
}

export function useAuthRequest(): AuthRequest {
  const {t} = useTranslation();
  const [isBusy, setIsBusy] = useState(false);
  const [error, setError] = useState<string | null>(null);

  async function runRequest(request: () => Promise<void>): Promise<void> {
    if (isBusy) return;
    setIsBusy(true);
    setError(null);
    try {
      await request();
    } catch (cause) {
      setError(describeAuthError(t, cause));
    } finally {
      setIsBusy(false);
    }
  }

  return {isBusy, error, runRequest};
}
