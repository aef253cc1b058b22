import type {Rows} from '../row';

export const tenantRows: Rows = {
  tenants: {
    buildDocument: ({tenantId}) => ({id: tenantId, plan: 'essential'}),
    changes: {plan: 'premium'},
  },
  counters: {
    buildDocument: () => ({id: 'tickets', lastNumber: 12}),
    changes: {lastNumber: 0},
  },
};
