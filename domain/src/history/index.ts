export type {CustomerEvent, CustomerEventDetails} from './customerEvent';
export * from './queries';
