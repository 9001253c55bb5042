export const ROLES = [
  'ticket_taker',
  'box_office',
  'supervisor',
  'operations',
  'full_admin',
] as const;
export type Role = (typeof ROLES)[number];

const ROLES_BY_PERMISSION = {
  /** Check in and look up tickets. */
  check_in: ROLES,
  /** Sell, see amounts and payments, look up vouchers, resend e-mails. */
  sell: ['box_office', 'supervisor', 'operations', 'full_admin'],
  request_refund: ['box_office', 'supervisor', 'operations', 'full_admin'],
  exchange: ['box_office', 'supervisor', 'full_admin'],
  approve_refund: ['supervisor', 'operations', 'full_admin'],
  undo_check_in: ['supervisor', 'operations', 'full_admin'],
  /** The app's summary and the console's reports. */
  view_reports: ['operations', 'full_admin'],
  /** Console settings and import. */
  manage_settings: ['full_admin'],
} satisfies Record<string, readonly Role[]>;

export type Permission = keyof typeof ROLES_BY_PERMISSION;
export const PERMISSIONS = Object.keys(ROLES_BY_PERMISSION) as Permission[];

export function hasPermission(role: Role, permission: Permission): boolean {
  const roles: readonly Role[] = ROLES_BY_PERMISSION[permission];
  return roles.includes(role);
}

export function listPermissions(role: Role): Permission[] {
  return PERMISSIONS.filter(permission => hasPermission(role, permission));
}
