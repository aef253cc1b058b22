import {buildPlanAdminsQuery} from '@servitakt/domain';
import {useTranslation} from 'react-i18next';
import {usePermission} from '@app/providers/AccountContext';
import {useRecords} from '@app/sync';

const MAX_NAME_COUNT = 3;

/** Says whom to ask for a plan. Null for a user who may choose one. */
export function usePlanAdminHint(): string | null {
  const {t} = useTranslation();
  const canChoosePlan = usePermission('choosePlan');
  const {rows} = useRecords(canChoosePlan ? null : buildPlanAdminsQuery());
  if (canChoosePlan) return null;
  const names = rows.slice(0, MAX_NAME_COUNT).map(({name}) => name);
  return names.length > 0
    ? t('plans.askAdmins', {names: names.join(', ')})
    : t('plans.askAdministration');
}
