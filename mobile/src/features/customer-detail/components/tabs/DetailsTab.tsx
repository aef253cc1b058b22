import type {Customer} from '@servitakt/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {RowGroup, ValueRow} from '@app/components/list-row';
import {useCustomerCommands} from '@app/features/customers';
import {useDepartments} from '@app/features/organisation';
import {useFormat} from '@app/i18n/useFormat';
import {ArchiveButton} from '../archive-button';
import {SiteCard} from '../site-card';

export function DetailsTab({customer}: {customer: Customer}): ReactElement {
  const {t} = useTranslation();
  const {formatDate} = useFormat();
  const {getDepartmentName} = useDepartments();
  const {setCustomerArchived} = useCustomerCommands();
  const facts = [
    {label: t('customers.mainPhone'), value: customer.phone},
    ...customer.additionalPhones.map(({label, phone}) => ({
      label: label ?? t('common.phone'),
      value: phone,
    })),
    {label: t('common.email'), value: customer.email},
    {
      label: t('records.fields.mailDomains'),
      value: customer.mailDomains.join(', '),
    },
    {label: t('customers.vatId'), value: customer.vatId},
    {
      label: t('records.fields.departmentId'),
      value: getDepartmentName(customer.departmentId),
    },
    {label: t('customers.createdOn'), value: formatDate(customer.createdAt)},
  ].filter(({value}) => value);

  return (
    <>
      {customer.sites.map(site => (
        <SiteCard key={site.id} site={site} />
      ))}
      <RowGroup>
        {facts.map(({label, value}, index) => (
          <ValueRow key={index} label={label}>
            {value}
          </ValueRow>
        ))}
      </RowGroup>
      <ArchiveButton
        record={customer}
        message={t('customers.archiveCustomerMessage')}
        onChange={isArchived => void setCustomerArchived(customer, isArchived)}
      />
    </>
  );
}
