export {PortalAccessCard} from './components/access-card';
export {PortalPrefetch} from './components/portal-prefetch';
export {PortalHomeScreen} from './screens/PortalHomeScreen';
export {PortalTicketCreateScreen} from './screens/PortalTicketCreateScreen';
export {PortalTicketScreen} from './screens/PortalTicketScreen';
