import {CODE_LENGTH} from '@servitakt/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@app/components/button';
import {Notice} from '@app/components/notice';
import {showToast} from '@app/components/toast-host/showToast';
import {AuthLayout} from '../components/auth-layout';
import {CodeInput} from '../components/code-input';
import {ResendButton} from '../components/resend-button';
import {useAuthRequest} from '../hooks/useAuthRequest';
import {useAuthSteps} from '../hooks/useAuthSteps';
import type {AuthScreenProps} from '../routes';

export function CodeScreen({
  navigation,
  route,
}: AuthScreenProps<'Code'>): ReactElement {
  const {t} = useTranslation();
  const {sentCode, registration, isInvited = false} = route.params;
  const {requestCode, verifyCode} = useAuthSteps();
  const {isBusy, error, runRequest} = useAuthRequest();
  const [code, setCode] = useState('');

  function submitCode(completeCode: string): void {
    void runRequest(async () => {
      const offers = await verifyCode({
        code: completeCode,
        registration,
        isInvited,
      });
      if (offers.length > 0)
        navigation.navigate('Invitation', {
          code: completeCode,
          offers,
          registration,
        });
    });
  }

  function changeCode(nextCode: string): void {
    setCode(nextCode);
    if (nextCode.length === CODE_LENGTH && nextCode !== code)
      submitCode(nextCode);
  }

  function resendCode(): void {
    void runRequest(async () => {
      navigation.setParams({sentCode: await requestCode()});
      setCode('');
      showToast('success', t('auth.codeResent'));
    });
  }

  return (
    <AuthLayout
      title={t('auth.codeTitle')}
      subtitle={t('auth.codeSubtitle', {email: sentCode.maskedEmail})}
      onBack={() => navigation.goBack()}>
      <CodeInput code={code} onChange={changeCode} />
      {error && <Notice tone="danger" message={error} />}
      <Button
        label={t('auth.signIn')}
        isBusy={isBusy}
        isDisabled={code.length < CODE_LENGTH}
        onPress={() => submitCode(code)}
      />
      <ResendButton availableAt={sentCode.resendAt} onPress={resendCode} />
    </AuthLayout>
  );
}
