import {mailServerSchema, type MailServer} from '@servitakt/domain';
import type {ReactElement} from 'react';
import {useWatch, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {TextField} from '@app/components/field/TextField';
import {Row} from '@app/components/row';
import {Section} from '@app/components/section';
import {SegmentedControl} from '@app/components/segmented-control';
import {
  DEFAULT_PORTS,
  type MailboxInput,
  type MailboxValues,
  type ServerKind,
} from '../../mailboxForm';
import {useStyles} from './styles';

interface Props {
  form: UseFormReturn<MailboxInput, unknown, MailboxValues>;
  kind: ServerKind;
}

export function ServerFields({
  form: {control, setValue},
  kind,
}: Props): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  const {port, security} = useWatch({control, name: `connection.${kind}`});
  const protocol = kind.toUpperCase();

  /** A standard port follows the encryption, and any other stays. */
  function changeSecurity(nextSecurity: MailServer['security']): void {
    setValue(`connection.${kind}.security`, nextSecurity, {shouldDirty: true});
    if (port === DEFAULT_PORTS[kind][security])
      setValue(`connection.${kind}.port`, DEFAULT_PORTS[kind][nextSecurity], {
        shouldDirty: true,
      });
  }

  return (
    <Section title={t(`mail.servers.${kind}`)}>
      <Row style={styles.serverRow}>
        <View style={styles.host}>
          <TextField
            control={control}
            name={`connection.${kind}.host`}
            label={t('mail.host', {protocol})}
            placeholder={t('mail.hostPlaceholder', {kind})}
            kind="url"
          />
        </View>
        <View style={styles.port}>
          <TextField
            control={control}
            name={`connection.${kind}.port`}
            label={t('mail.port', {protocol})}
            inputMode="numeric"
          />
        </View>
      </Row>
      <SegmentedControl
        options={mailServerSchema.shape.security.options.map(value => ({
          value,
          label: t(`mail.securities.${value}`),
        }))}
        value={security}
        onChange={changeSecurity}
      />
    </Section>
  );
}
