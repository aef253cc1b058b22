import {createContext, type ReactNode} from 'react';

/** Buttons that every tab's header shows after its own. */
export const TabActionsContext = createContext<ReactNode>(null);
