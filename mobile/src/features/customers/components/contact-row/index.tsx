import {useNavigation} from '@react-navigation/native';
import type {Contact} from '@servitakt/domain';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Avatar} from '@app/components/avatar';
import {IconButton} from '@app/components/icon-button';
import {ListRow} from '@app/components/list-row';
import {Row} from '@app/components/row';
import {useOpenLink} from '@app/hooks/useOpenLink';
import {ArchivedChip} from '../archived-chip';
import {styles} from './styles';

/** Opens the contact. The call and mail buttons sit beside the link, so that a screen reader reaches them. */
export function ContactRow({
  contact,
  subtitle,
}: {
  contact: Contact;
  subtitle: string | null;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {callPhone, writeMail} = useOpenLink();
  const {id, name, email, isArchived} = contact;
  const phone = contact.phone ?? contact.mobilePhone;
  return (
    <Row style={styles.row}>
      <View style={styles.link}>
        <ListRow
          leading={<Avatar name={name} size={42} />}
          title={name}
          subtitle={subtitle}
          trailing={isArchived ? <ArchivedChip /> : null}
          onPress={() => navigation.navigate('ContactDetail', {contactId: id})}
        />
      </View>
      {phone && !isArchived && (
        <IconButton
          icon={Phone}
          label={t('customers.callContact', {name})}
          color="text"
          onPress={() => callPhone(phone)}
        />
      )}
      {email && !isArchived && (
        <IconButton
          icon={Mail}
          label={t('customers.mailContact', {name})}
          color="text"
          onPress={() => writeMail(email)}
        />
      )}
    </Row>
  );
}
