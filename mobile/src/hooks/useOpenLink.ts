import {useTranslation} from 'react-i18next';
import {showToast} from '@app/components/toast-host/showToast';
import {useDependencies} from '@app/providers/DependenciesContext';

interface LinkOpeners {
  callPhone: (phone: string) => void;
  writeMail: (email: string, subject?: string) => void;
}

export function useOpenLink(): LinkOpeners {
  const {t} = useTranslation();
  const {device} = useDependencies();

  function openUrl(url: string): void {
    device
      .openUrl(url)
      .catch(() => showToast('error', t('common.noAppForLink')));
  }

  return {
    // In "+49 (0)40 …" the bracketed trunk prefix is not dialled.
    callPhone: phone =>
      openUrl(
        `tel:${phone.replace(/^(\+\d+\s*)\(0\)/, '$1').replace(/[^\d+]/g, '')}`,
      ),
    writeMail: (email, subject) =>
      openUrl(
        `mailto:${encodeURIComponent(email).replace('%40', '@')}${subject ? `?subject=${encodeURIComponent(subject)}` : ''}`,
      ),
  };
}
