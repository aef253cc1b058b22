export {AuditEntryScreen} from './screens/AuditEntryScreen';
export {AuditLogScreen} from './screens/AuditLogScreen';
