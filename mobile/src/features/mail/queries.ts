import {buildQuery, mailQueries} from '@servitakt/domain';

export const MAILBOXES_QUERY = buildQuery(mailQueries.mailboxes);
export const CANNED_REPLIES_QUERY = buildQuery(mailQueries.cannedReplies);
