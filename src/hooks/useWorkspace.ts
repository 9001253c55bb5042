import {createContext, useContext} from 'react';
import type {Event, Membership, Permission} from '../api/generatedApi';

/** The selected event and the user's membership in its organization. */
export interface Workspace {
  event: Event;
  membership: Membership;
}

/** Null on the sign-in screen, and on the pickers before an event is chosen. */
export const WorkspaceContext = createContext<Workspace | null>(null);

export function useWorkspace(): Workspace {
  const workspace = useContext(WorkspaceContext);
  if (!workspace) {
    throw new Error('useWorkspace requires a selected event.');
  }
  return workspace;
}

/** Decides what to show. The server enforces each permission itself. */
export function useHasPermission(permission: Permission): boolean {
  return useWorkspace().membership.permissions.includes(permission);
}
