import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '@app/components/button';
import {Notice} from '@app/components/notice';
import {Text} from '@app/components/text';
import {Touchable} from '@app/components/touchable';
import {useToggle} from '@app/hooks/useToggle';
import {usePermission} from '@app/providers/AccountContext';
import type {ComposerState} from '../../hooks/useComposer';
import {RecipientsSheet} from './RecipientsSheet';
import {useStyles} from './styles';

/** Who will read the message. A reply's recipients can be changed. */
export function Audience({
  composer: {mode, recipients, changeDraft},
}: {
  composer: ComposerState;
}): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  const sheet = useToggle();
  if (mode === 'note')
    return (
      <View style={styles.audience}>
        <Text variant="caption" color="secondaryText" numberOfLines={2}>
          {t('tickets.noteHint')}
        </Text>
      </View>
    );
  return (
    <>
      <Touchable onPress={sheet.open} style={styles.audience}>
        <Text
          variant="caption"
          color={recipients ? 'text' : 'dangerText'}
          numberOfLines={1}>
          {recipients
            ? t('tickets.to', {addresses: recipients.to})
            : t('tickets.noRecipient')}
        </Text>
        <Text variant="label" color="accentText" numberOfLines={1}>
          {recipients?.cc.length
            ? t('tickets.ccCount', {count: recipients.cc.length})
            : t(recipients ? 'tickets.addCc' : 'tickets.enterRecipient')}
        </Text>
      </Touchable>
      {sheet.isOpen && (
        <RecipientsSheet
          recipients={recipients}
          onSave={chosen => changeDraft({recipients: chosen})}
          onClose={sheet.close}
        />
      )}
    </>
  );
}

export function MissingMailboxNotice(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const canConnect = usePermission('manageMailboxes');
  return (
    <>
      <Notice
        tone="info"
        message={t(canConnect ? 'tickets.noMailbox' : 'tickets.askForMailbox')}
      />
      {canConnect && (
        <Button
          label={t('mail.connect')}
          variant="secondary"
          onPress={() => navigation.navigate('Mailboxes')}
        />
      )}
    </>
  );
}
