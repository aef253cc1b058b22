import {useNavigation} from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {HeaderSurface} from '@app/components/header-surface';
import {IconButton} from '@app/components/icon-button';
import {Logo} from '@app/components/logo';
import {Row} from '@app/components/row';
import {Text} from '@app/components/text';
import {Touchable} from '@app/components/touchable';
import {NotificationBell} from '@app/features/notifications';
import {
  buildAssignedTicketsQuery,
  buildTicketsQuery,
  getPresetFilter,
} from '@app/features/tickets';
import {useNow} from '@app/hooks/useNow';
import {useFormat} from '@app/i18n/useFormat';
import {useCurrentUser} from '@app/providers/AccountContext';
import {formatCount, useTotals} from '@app/sync';
import {useStyles} from './styles';

/** A count needs few rows: above this many it comes from an aggregate query. */
const COUNT_PAGE_SIZE = 10;

const COUNT_COLORS = {
  mine: 'onHeader',
  critical: 'onHeaderDanger',
  unassigned: 'onHeaderAccent',
} as const;

function getDayPart(now: number): 'morning' | 'day' | 'evening' {
  const hour = new Date(now).getHours();
  if (hour < 11) return 'morning';
  return hour < 18 ? 'day' : 'evening';
}

function CountTile({
  preset,
}: {
  preset: keyof typeof COUNT_COLORS;
}): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const totals = useTotals(
    preset === 'mine'
      ? buildAssignedTicketsQuery(user.id)
      : buildTicketsQuery(getPresetFilter(preset, user.id), COUNT_PAGE_SIZE),
  );
  return (
    <Touchable
      onPress={() =>
        navigation.navigate('Tabs', {screen: 'Tickets', params: {preset}})
      }
      style={styles.tile}>
      <Text
        variant="screen"
        color={totals?.count ? COUNT_COLORS[preset] : 'onHeader'}
        maxFontSizeMultiplier={1.3}>
        {formatCount(totals)}
      </Text>
      <Text
        variant="caption"
        color="onHeaderSecondary"
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}>
        {t(`home.counts.${preset}`)}
      </Text>
    </Touchable>
  );
}

export function HomeHeader(): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  const {formatDate} = useFormat();
  const navigation = useNavigation();
  const now = useNow();

  return (
    <HeaderSurface style={styles.header}>
      <Row style={styles.bar}>
        <Logo size={30} />
        <Text
          variant="section"
          color="onHeader"
          maxFontSizeMultiplier={1.3}
          style={styles.brand}>
          {t('common.appName')}
        </Text>
        <IconButton
          icon={Search}
          label={t('search.title')}
          onPress={() => navigation.navigate('Search')}
        />
        <NotificationBell />
      </Row>
      <View>
        <Text
          variant="caption"
          color="onHeaderSecondary"
          maxFontSizeMultiplier={1.3}>
          {formatDate(now, 'longDate')}
        </Text>
        <Text
          variant="screen"
          color="onHeader"
          role="heading"
          maxFontSizeMultiplier={1.3}>
          {t(`home.greetings.${getDayPart(now)}`)}
        </Text>
      </View>
      <Row style={styles.tiles}>
        <CountTile preset="mine" />
        <CountTile preset="critical" />
        <CountTile preset="unassigned" />
      </Row>
    </HeaderSurface>
  );
}
