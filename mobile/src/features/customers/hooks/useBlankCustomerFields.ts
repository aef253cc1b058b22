import {
  BLANK_CUSTOMER_FIELDS,
  NO_DEPARTMENT,
  type CustomerFields,
} from '@servitakt/domain';
import {useCurrentUser} from '@app/providers/AccountContext';

/** The initial fields of a new customer, who starts in the user's own department. */
export function useBlankCustomerFields(): CustomerFields {
  const {departmentId} = useCurrentUser();
  return {
    ...BLANK_CUSTOMER_FIELDS,
    departmentId: departmentId ?? NO_DEPARTMENT,
  };
}
