import {formatAddress, type LabelledPhone, type Site} from '@servitakt/domain';

function formatSite(site: Site): string {
  return [site.name, formatAddress(site), site.accessNotes]
    .filter(Boolean)
    .join(' · ');
}

function formatLabelledPhone({label, phone}: LabelledPhone): string {
  return label ? `${label}: ${phone}` : phone;
}

export function formatListValue(field: string, values: unknown[]): string {
  if (field === 'sites') return (values as Site[]).map(formatSite).join('\n');
  if (field === 'additionalPhones')
    return (values as LabelledPhone[]).map(formatLabelledPhone).join('\n');
  return values.join(', ');
}
