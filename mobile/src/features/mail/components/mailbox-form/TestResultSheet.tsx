import type {MailboxTestResult} from '@servitakt/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@app/components/button';
import {Field} from '@app/components/field';
import {Notice} from '@app/components/notice';
import {Sheet} from '@app/components/sheet';

export function TestResultSheet({
  result,
  onClose,
}: {
  result: MailboxTestResult;
  onClose: () => void;
}): ReactElement {
  const {t} = useTranslation();
  const checks = [
    {direction: 'receiving', error: result.receiveError},
    {direction: 'sending', error: result.sendError},
  ] as const;
  return (
    <Sheet
      title={t(
        checks.some(({error}) => error) ? 'mail.testFailed' : 'mail.testPassed',
      )}
      onClose={onClose}>
      {checks.map(({direction, error}) => (
        <Field key={direction} label={t(`mail.directions.${direction}`)}>
          <Notice
            tone={error ? 'danger' : 'success'}
            message={
              error ? t(`mail.errors.${error}`) : t(`mail.passed.${direction}`)
            }
          />
        </Field>
      ))}
      <Button label={t('common.close')} variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
