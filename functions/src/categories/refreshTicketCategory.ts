import {
  buildQuery,
  categoryQueries,
  deriveCategoryFields,
} from '@servitakt/domain';
import {defineJobStep} from '../jobs/jobStep';
import {recordHistory} from '../tickets/recordHistory';

/** Copies a category's name and skills to its tickets, or clears a deleted category. */
export const refreshTicketCategorySteps = [
  defineJobStep(
    categoryId => buildQuery(categoryQueries.tickets, {equals: {categoryId}}),
    async (records, ticket, categoryId) => {
      const category = await records.find('ticketCategories', categoryId);
      records.update('tickets', ticket, deriveCategoryFields(category));
      if (!category) {
        recordHistory(records, ticket, [
          {type: 'categoryChanged', categoryName: null},
        ]);
      }
    },
  ),
];
