import {
  getChangedFields,
  savedFilterFieldsSchema,
  type SavedFilter,
  type TicketFilter,
} from '@servitakt/domain';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import FunnelX from 'lucide-react-native/icons/funnel-x';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FilterChip} from '@app/components/filter-chips';
import {IconTile} from '@app/components/icon-tile';
import {OptionSheet} from '@app/components/sheet/OptionSheet';
import {RenameSheet} from '@app/components/sheet/RenameSheet';
import {useSavedFilters} from '../../hooks/useSavedFilters';

const MENU_ACTIONS = [
  {value: 'clear', icon: FunnelX, tone: 'neutral'},
  {value: 'rename', icon: Pencil, tone: 'info'},
  {value: 'delete', icon: Trash, tone: 'danger'},
] as const;

function omitUndefined(filter: TicketFilter): TicketFilter {
  return getChangedFields({}, filter);
}

function isSameFilter(left: TicketFilter, right: TicketFilter): boolean {
  const fields = Object.keys({...left, ...right}) as (keyof TicketFilter)[];
  return fields.every(field => left[field] === right[field]);
}

interface Props {
  filter: TicketFilter;
  /** The name proposed for `filter`. Empty if it has no criteria to save. */
  suggestedName: string;
  onChange: (filter: TicketFilter) => void;
  onClear: () => void;
}

/** One chip per saved filter. The applied one opens its menu. */
export function SavedFilterChips({
  filter,
  suggestedName,
  onChange,
  onClear,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {savedFilters, saveFilter, updateFilter} = useSavedFilters();
  const [openSheet, setOpenSheet] = useState<'menu' | 'name' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const applied = savedFilters.find(saved =>
    isSameFilter(saved.filter, filter),
  );
  const nameSchema = savedFilterFieldsSchema.shape.name;

  function runAction(
    savedFilter: SavedFilter,
    action: (typeof MENU_ACTIONS)[number]['value'],
  ): void {
    if (action === 'clear') onClear();
    else if (action === 'rename') setOpenSheet('name');
    else void updateFilter(savedFilter, {isDeleted: true});
  }

  return (
    <>
      {!applied && suggestedName !== '' && (
        <FilterChip
          icon={BookmarkPlus}
          label={t('triage.saveFilter')}
          isSelected={false}
          onPress={() => setOpenSheet('name')}
        />
      )}
      {savedFilters.map(saved => (
        <FilterChip
          key={saved.id}
          icon={Bookmark}
          label={saved.name}
          isSelected={saved === applied}
          hasMenu={saved === applied}
          onPress={() =>
            saved === applied ? setOpenSheet('menu') : onChange(saved.filter)
          }
        />
      ))}
      {openSheet === 'menu' && applied && (
        <OptionSheet
          title={applied.name}
          options={MENU_ACTIONS.map(({value, icon, tone}) => ({
            value,
            label: t(`triage.filterActions.${value}`),
            leading: <IconTile icon={icon} tone={tone} />,
          }))}
          onSelect={action => runAction(applied, action)}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'name' && (
        <RenameSheet
          isAllowedWhileReadOnly
          title={t(
            applied ? 'triage.filterActions.rename' : 'triage.saveFilter',
          )}
          initialName={
            applied?.name ?? suggestedName.slice(0, nameSchema.maxLength ?? 0)
          }
          schema={nameSchema}
          onSave={name =>
            applied
              ? updateFilter(applied, {name})
              : saveFilter(name, omitUndefined(filter))
          }
          onClose={closeSheet}
        />
      )}
    </>
  );
}
