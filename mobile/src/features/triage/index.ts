export {FollowUpChip} from './components/follow-up-chip';
export {SavedFilterChips} from './components/saved-filter-chips';
export {TicketMenu} from './components/ticket-menu';
export {describeTriageEvent, MergedTicketLink} from './components/triage-event';
export {TriageStatus} from './components/triage-status';
