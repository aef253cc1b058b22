import type {MailboxAccess, MailboxTestResult} from '@servitakt/domain';
import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {showToast} from '@app/components/toast-host/showToast';
import {getErrorKind} from '@app/firebase/requestError';
import {useDependencies} from '@app/providers/DependenciesContext';

interface MailboxTest {
  runTest: (access: MailboxAccess) => void;
  clearResult: () => void;
  result: MailboxTestResult | undefined;
  isRunning: boolean;
}

export function useMailboxTest(): MailboxTest {
  const {t} = useTranslation();
  const {backend} = useDependencies();
  const {mutate, reset, data, isPending} = useMutation({
    mutationFn: (access: MailboxAccess) =>
      backend.callFunction('testMailbox', access),
    onError: error => showToast('error', t(`errors.${getErrorKind(error)}`)),
    // The input holds a password.
    gcTime: 0,
  });
  return {
    runTest: mutate,
    clearResult: reset,
    result: data,
    isRunning: isPending,
  };
}
