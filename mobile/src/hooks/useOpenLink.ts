import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import {showToast} from '@app/components/toast-host/showToast';
import {useDependencies} from '@app/providers/DependenciesContext';

/** Android lets the user choose a maps app for a `geo:` link. */
const ROUTE_URL_PREFIX =
  Platform.OS === 'ios' ? 'https://maps.apple.com/?daddr=' : 'geo:0,0?q=';

interface LinkOpeners {
  openRoute: (address: string) => void;
  callPhone: (phone: string) => void;
  writeMail: (email: string) => void;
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
    openRoute: address =>
      openUrl(ROUTE_URL_PREFIX + encodeURIComponent(address)),
    // In "+49 (0)40 …" the bracketed trunk prefix is not dialled.
    callPhone: phone =>
      openUrl(
        `tel:${phone.replace(/^(\+\d+\s*)\(0\)/, '$1').replace(/[^\d+]/g, '')}`,
      ),
    writeMail: email =>
      openUrl(`mailto:${encodeURIComponent(email).replace('%40', '@')}`),
  };
}
