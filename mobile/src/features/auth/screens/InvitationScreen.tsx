import {Fragment, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Avatar} from '@app/components/avatar';
import {Button} from '@app/components/button';
import {ListRow, RowGroup, ValueRow} from '@app/components/list-row';
import {Notice} from '@app/components/notice';
import {showToast} from '@app/components/toast-host/showToast';
import {AuthLayout} from '../components/auth-layout';
import {useAuthRequest} from '../hooks/useAuthRequest';
import {useAuthSteps} from '../hooks/useAuthSteps';
import type {AuthScreenProps} from '../routes';

export function InvitationScreen({
  navigation,
  route,
}: AuthScreenProps<'Invitation'>): ReactElement {
  const {t} = useTranslation();
  const {code, offers, registration} = route.params;
  const {answerInvitation, verifyCode} = useAuthSteps();
  const {isBusy, error, runRequest} = useAuthRequest();

  function acceptInvitation(invitationId: string): Promise<void> {
    return answerInvitation({code, invitationId, isAccepted: true});
  }

  async function declineInvitation(invitationId: string): Promise<void> {
    await answerInvitation({code, invitationId, isAccepted: false});
    showToast('success', t('auth.invitationDeclined'));
    const remainingOffers = offers.filter(({id}) => id !== invitationId);
    if (remainingOffers.length > 0)
      navigation.setParams({offers: remainingOffers});
    else if (registration) await verifyCode({code, registration});
    else navigation.popToTop();
  }

  return (
    <AuthLayout
      title={t('auth.invitationTitle')}
      subtitle={t(
        registration
          ? 'auth.invitationOrRegistration'
          : 'auth.invitationSubtitle',
      )}
      onBack={() => navigation.goBack()}>
      {error && <Notice tone="danger" message={error} />}
      {offers.map(({id, companyName, inviterName, role}) => (
        <Fragment key={id}>
          <RowGroup>
            <ListRow
              leading={<Avatar name={companyName} size={48} />}
              title={companyName}
              subtitle={t('auth.invitedBy', {name: inviterName})}
            />
            <ValueRow label={t('auth.yourRole')}>
              {t(`common.roles.${role}`)}
            </ValueRow>
          </RowGroup>
          <Button
            label={t('auth.acceptInvitation')}
            isBusy={isBusy}
            onPress={() => void runRequest(() => acceptInvitation(id))}
          />
          <Button
            label={t('auth.declineInvitation')}
            variant="secondary"
            isDisabled={isBusy}
            onPress={() => void runRequest(() => declineInvitation(id))}
          />
        </Fragment>
      ))}
    </AuthLayout>
  );
}
