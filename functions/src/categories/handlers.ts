import {
  assertRule,
  buildQuery,
  categoryQueries,
  MAX_CATEGORY_COUNT,
  type TicketCategory,
} from '@servitakt/domain';
import type {CommandHandler} from '../commands/CommandContext';
import {startLongJob} from '../jobs/longJobs';

const CATEGORIES_QUERY = buildQuery(categoryQueries.categories);

function assertNameUnused(
  categories: readonly TicketCategory[],
  categoryId: string,
  categoryName: string,
): void {
  assertRule(
    'categoryNameInUse',
    !categories.some(
      ({id, name}) =>
        id !== categoryId && name.toLowerCase() === categoryName.toLowerCase(),
    ),
  );
}

const createTicketCategory: CommandHandler<'createTicketCategory'> = async (
  {records},
  category,
) => {
  const categories = await records.listAll(CATEGORIES_QUERY);
  assertRule('tooManyCategories', categories.length < MAX_CATEGORY_COUNT);
  assertNameUnused(categories, category.id, category.name);
  records.create('ticketCategories', category);
};

const updateTicketCategory: CommandHandler<'updateTicketCategory'> = async (
  context,
  update,
) => {
  const {records} = context;
  const category = await records.get('ticketCategories', update.id);
  const changes = context.mergeUpdate(category, update);
  if (changes.name) {
    const categories = await records.listAll(CATEGORIES_QUERY);
    assertNameUnused(categories, category.id, changes.name);
  }
  records.update('ticketCategories', category, changes);
  if (changes.name || changes.skills)
    await startLongJob(records, 'refreshTicketCategory', category.id);
};

const deleteTicketCategory: CommandHandler<'deleteTicketCategory'> = async (
  {records},
  {id},
) => {
  records.delete('ticketCategories', await records.get('ticketCategories', id));
  await startLongJob(records, 'refreshTicketCategory', id);
};

export const categoryHandlers = {
  createTicketCategory,
  updateTicketCategory,
  deleteTicketCategory,
};
