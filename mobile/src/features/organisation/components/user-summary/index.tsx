import type {User} from '@servitakt/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Avatar} from '@app/components/avatar';
import {Card} from '@app/components/card';
import {Chip} from '@app/components/chip';
import {Row} from '@app/components/row';
import {Text} from '@app/components/text';
import {useLanguage} from '@app/i18n/useFormat';
import {useStyles} from './styles';

interface Props {
  user: User;
  openTicketCount: string;
}

export function UserSummary({user, openTicketCount}: Props): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  const language = useLanguage();
  const figures = [
    {value: openTicketCount, label: t('organisation.openTickets')},
    {
      value: user.weeklyCapacityH.toLocaleString(language),
      label: t('records.fields.weeklyCapacityH'),
    },
  ];

  return (
    <Card style={styles.card}>
      <Row style={styles.identity}>
        <Avatar name={user.name} size={56} />
        <View style={styles.texts}>
          <Text variant="title">{user.name}</Text>
          <Text variant="caption" color="secondaryText" selectable>
            {user.email}
          </Text>
        </View>
      </Row>
      <Row isWrapping>
        <Chip label={t(`common.roles.${user.role}`)} tone="progress" />
        {!user.active && (
          <Chip label={t('organisation.deactivated')} tone="danger" />
        )}
        {user.skills.map(skill => (
          <Chip key={skill} label={skill} />
        ))}
      </Row>
      <Row style={styles.figures}>
        {figures.map(({value, label}) => (
          <View key={label} style={styles.figure}>
            <Text variant="section">{value}</Text>
            <Text variant="caption" color="secondaryText">
              {label}
            </Text>
          </View>
        ))}
      </Row>
    </Card>
  );
}
