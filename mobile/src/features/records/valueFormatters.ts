import {
  formatAddress,
  type AttachmentInfo,
  type CustomHoliday,
  type LabelledPhone,
  type Mailbox,
  type Rating,
  type Site,
  type SlaPolicy,
  type WorkingHours,
} from '@servitakt/domain';
import type {TFunction} from 'i18next';
import {describeSlaPolicy} from '@app/i18n/describeSlaPolicy';
import {describeWorkingHours} from '@app/i18n/describeWorkingHours';
import type {Format} from '@app/i18n/useFormat';

type ValueFormatter = (value: never, t: TFunction, format: Format) => string;

function formatSite(site: Site): string {
  return [site.name, formatAddress(site), site.accessNotes]
    .filter(Boolean)
    .join(' · ');
}

function formatLabelledPhone({label, phone}: LabelledPhone): string {
  return label ? `${label}: ${phone}` : phone;
}

function formatCustomHolidays(
  holidays: CustomHoliday[],
  t: TFunction,
  {formatDate}: Format,
): string {
  return holidays
    .map(({name, day, isYearly}) =>
      [name, formatDate(day), isYearly && t('records.fields.isYearly')]
        .filter(Boolean)
        .join(' · '),
    )
    .join('\n');
}

function formatConnection(connection: Mailbox['connection']): string {
  if (connection.provider === 'graph') return 'Microsoft 365';
  const {imap, smtp, username} = connection;
  return [
    username,
    `IMAP ${imap.host}:${imap.port}`,
    `SMTP ${smtp.host}:${smtp.port}`,
  ].join('\n');
}

/** For fields that hold objects, or a value that needs converting. */
const FORMATTER_BY_FIELD: Record<string, ValueFormatter> = {
  additionalPhones: (phones: LabelledPhone[]) =>
    phones.map(formatLabelledPhone).join('\n'),
  attachments: (files: AttachmentInfo[]) =>
    files.map(({name}) => name).join('\n'),
  connection: formatConnection,
  customHolidays: formatCustomHolidays,
  order: (index: number) => String(index + 1),
  rating: ({starCount, comment}: Rating, t) =>
    [t('portal.stars', {count: starCount}), comment]
      .filter(Boolean)
      .join(' · '),
  sites: (sites: Site[]) => sites.map(formatSite).join('\n'),
  slaPolicy: (policy: SlaPolicy, t) => describeSlaPolicy(t, policy),
  workingHours: (hours: WorkingHours, t) => describeWorkingHours(t, hours),
};

export function getValueFormatter(field: string): ValueFormatter | undefined {
  return FORMATTER_BY_FIELD[field];
}
