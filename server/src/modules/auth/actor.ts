import type {Role} from './permissions.ts';

export interface SignedInUser {
  userId: string;
  email: string;
  authSessionId: string;
}

/** A signed-in user acting in the organization that owns the route's resource. */
export interface Actor extends SignedInUser {
  orgId: string;
  role: Role;
  /** The event's time zone, or UTC for a resource outside any event. */
  timezone: string;
}
