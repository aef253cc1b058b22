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
import {NotificationBell} from '@app/features/notifications';
import {
  buildAssignedTicketsQuery,
  buildTicketsQuery,
  getPresetFilter,
} from '@app/features/tickets';
import {useNow} from '@app/hooks/useNow';
import {useFormat} from '@app/i18n/useFormat';
import {useCurrentUser} from '@app/providers/AccountContext';
import {useTotals} from '@app/sync';
import {useTicketsAtRisk} from '../../hooks/useTicketsAtRisk';
import {CountTile} from './CountTile';
import {useStyles} from './styles';

/** A count needs few rows: above this many it comes from an aggregate query. */
const COUNT_PAGE_SIZE = 10;

const COUNT_COLORS = {
  mine: 'onHeader',
  unassigned: 'onHeaderAccent',
} as const;

function getDayPart(now: number): 'morning' | 'day' | 'evening' {
  const hour = new Date(now).getHours();
  if (hour < 11) return 'morning';
  return hour < 18 ? 'day' : 'evening';
}

function PresetTile({
  preset,
}: {
  preset: keyof typeof COUNT_COLORS;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const totals = useTotals(
    preset === 'mine'
      ? buildAssignedTicketsQuery(user.id)
      : buildTicketsQuery(getPresetFilter(preset, user.id), COUNT_PAGE_SIZE),
  );
  return (
    <CountTile
      label={t(`home.counts.${preset}`)}
      totals={totals}
      color={COUNT_COLORS[preset]}
      onPress={() =>
        navigation.navigate('Tabs', {screen: 'Tickets', params: {preset}})
      }
    />
  );
}

function AtRiskTile(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {rows, hasMore, status} = useTicketsAtRisk();
  const isKnown = status === 'ready' || rows.length > 0;
  return (
    <CountTile
      label={t('sla.atRisk')}
      totals={isKnown ? {count: rows.length, isPartial: hasMore} : null}
      color="onHeaderDanger"
      onPress={() => navigation.navigate('TicketsAtRisk')}
    />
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
        <PresetTile preset="mine" />
        <AtRiskTile />
        <PresetTile preset="unassigned" />
      </Row>
    </HeaderSurface>
  );
}
