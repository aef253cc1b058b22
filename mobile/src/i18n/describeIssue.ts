import type {TFunction} from 'i18next';
import type {z} from 'zod';

/** Returns the message that a form shows beside the field. */
export function describeIssue(
  t: TFunction,
  issue: z.core.$ZodRawIssue,
): string {
  if (issue.input === '' || issue.input === null || issue.input === undefined)
    return t('validation.required');
  if (issue.code === 'custom' && issue.params?.isFreeMailDomain)
    return t('validation.freeMailDomain', {domain: issue.input});
  if (issue.code === 'custom' && issue.params?.isBeforeResponse)
    return t('sla.beforeResponse');
  switch (issue.code) {
    case 'too_small':
      return t(
        issue.origin === 'string'
          ? 'validation.tooShort'
          : 'validation.tooSmall',
        {limit: Number(issue.minimum)},
      );
    case 'too_big':
      return t(
        issue.origin === 'string' ? 'validation.tooLong' : 'validation.tooBig',
        {limit: Number(issue.maximum)},
      );
    case 'invalid_format':
      if (issue.format === 'email') return t('validation.email');
      if (issue.path?.includes('phone')) return t('validation.phone');
      if (issue.path?.includes('mobilePhone')) return t('validation.phone');
      if (issue.path?.includes('mailDomain')) return t('validation.mailDomain');
      if (issue.path?.includes('number')) return t('validation.digits');
      if (issue.path?.includes('postalCode'))
        return t('company.invalid.postalCode');
      if (issue.path?.includes('taxNumber'))
        return t('company.invalid.taxNumber');
      if (issue.path?.includes('vatId')) return t('validation.vatId');
      return t('validation.invalid');
    default:
      return t('validation.invalid');
  }
}
