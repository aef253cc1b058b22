import {formatAddress, type Site} from '@servitakt/domain';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '@app/components/icon-button';
import {IconTile} from '@app/components/icon-tile';
import {ListRow, RowGroup, ValueRow} from '@app/components/list-row';
import {useOpenLink} from '@app/hooks/useOpenLink';

export function SiteCard({site}: {site: Site}): ReactElement {
  const {t} = useTranslation();
  const {openRoute} = useOpenLink();
  const name = site.name ?? site.city;
  const address = formatAddress(site);
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon={MapPin} />}
        title={name}
        subtitle={address}
        trailing={
          <IconButton
            icon={Navigation}
            label={t('customers.routeTo', {name})}
            color="text"
            onPress={() => openRoute(address)}
          />
        }
      />
      {site.accessNotes !== '' && (
        <ValueRow label={t('customers.accessNotes')}>
          {site.accessNotes}
        </ValueRow>
      )}
    </RowGroup>
  );
}
