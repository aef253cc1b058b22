import {parseSearchText} from '../search/searchTokens';
import type {ContactFields} from './contact';
import type {CustomerFields} from './customer';

/** Legal forms, titles and fillers, which do not tell two names apart. */
const IGNORED_WORDS = new Set(
  parseSearchText(
    'ag co dr frau gbr ggmbh gmbh haftungsbeschränkt herr inc kg ltd mbb mbh med ohg partg prof se ug und',
  ),
);

/** Two names that share fewer words, such as only "Kanzlei", are not similar. */
const MIN_SHARED_WORD_COUNT = 2;

export type CustomerIdentity = Pick<
  CustomerFields,
  'name' | 'vatId' | 'mailDomains'
>;
export type ContactIdentity = Pick<
  ContactFields,
  'name' | 'email' | 'mobilePhone'
>;

/** Returns the distinguishing words of `name` as search tokens. */
export function listNameTokens(name: string): string[] {
  return parseSearchText(name).filter(
    word => word.length > 1 && !IGNORED_WORDS.has(word),
  );
}

function areNamesSimilar(left: string, right: string): boolean {
  const leftTokens = listNameTokens(left);
  const rightTokens = listNameTokens(right);
  const sharedCount = leftTokens.filter(token =>
    rightTokens.includes(token),
  ).length;
  const lengths = [leftTokens.length, rightTokens.length];
  const requiredCount = Math.max(Math.min(...lengths), MIN_SHARED_WORD_COUNT);
  return (
    sharedCount > 0 &&
    sharedCount >= Math.min(requiredCount, Math.max(...lengths))
  );
}

/** Maps `+49 (0)171 123` and `0171/123` to the same digits. */
function normalisePhone(phone: string | null): string | null {
  return phone && phone.replace(/\D/g, '').replace(/^(0049|49)?0?/, '');
}

function isSameValue(left: string | null, right: string | null): boolean {
  return left !== null && left === right;
}

export function isLikelySameCustomer(
  left: CustomerIdentity,
  right: CustomerIdentity,
): boolean {
  return (
    areNamesSimilar(left.name, right.name) ||
    isSameValue(left.vatId, right.vatId) ||
    left.mailDomains.some(domain => right.mailDomains.includes(domain))
  );
}

/** The landline is not compared, because colleagues share a switchboard number. */
export function isLikelySameContact(
  left: ContactIdentity,
  right: ContactIdentity,
): boolean {
  return (
    areNamesSimilar(left.name, right.name) ||
    isSameValue(left.email, right.email) ||
    isSameValue(
      normalisePhone(left.mobilePhone),
      normalisePhone(right.mobilePhone),
    )
  );
}
