import { createStoreContext } from '@/hooks/createStoreContext';

export const EXPANDED_SIDEBAR = { isCollapsedInPortrait: false, isCollapsedInLandscape: false };

/** Each orientation has its own state, because only in portrait does the sidebar collapse by itself. */
export const [SidebarProvider, useSidebarStore] = createStoreContext('Sidebar', EXPANDED_SIDEBAR);
