import {ticketQueries} from '../tickets/queries';
import {buildQuery} from './queryDefinition';

test('undefined does not filter, and null and false do', () => {
  const {filters} = buildQuery(ticketQueries.tickets, {
    equals: {statusId: undefined, assigneeId: null, isClosed: false},
  });

  expect(filters).toEqual([
    {field: 'isClosed', operator: '==', value: false},
    {field: 'assigneeId', operator: '==', value: null},
  ]);
});

test('a range includes from and excludes until', () => {
  const {filters} = buildQuery(ticketQueries.ticketsByCreation, {
    range: {from: 0, until: 1000},
  });

  expect(filters).toEqual([
    {field: 'createdAt', operator: '>=', value: 0},
    {field: 'createdAt', operator: '<', value: 1000},
  ]);
});

test('a filter that the definition does not declare throws', () => {
  const {tickets} = ticketQueries;

  expect(() => buildQuery(tickets, {contains: 'vpn'})).toThrow('containsField');
  expect(() => buildQuery(tickets, {range: {from: 0}})).toThrow('hasRange');
});
