import type {Role} from '../documents';

/** The lowest role that holds each permission. The server enforces it and the screens read it. */
const MINIMUM_ROLES = {
  'species.read': 'staff',
  'species.write': 'staff',
  'species.delete': 'admin',
  'species.merge': 'admin',
  'plants.read': 'staff',
  'plants.write': 'staff',
  'plants.retire': 'admin',
  'plants.delete': 'admin',
  'customers.read': 'staff',
  'customers.write': 'staff',
  'customers.delete': 'admin',
  'rentals.read': 'staff',
  'rentals.write': 'staff',
  'rentals.correct': 'admin',
  'entries.read': 'staff',
  'entries.write': 'staff',
  'entries.deleteOwn': 'staff',
  'entries.deleteAny': 'admin',
  'media.read': 'staff',
  'media.write': 'staff',
  'conflicts.resolveOwn': 'staff',
  'conflicts.resolveAny': 'admin',
  'deletionRequests.createOwn': 'staff',
  'deletionRequests.createAny': 'admin',
  'deletionRequests.resolve': 'admin',
  'data.sync': 'staff',
  'data.import': 'admin',
  'data.export': 'admin',
  'account.manageOwn': 'staff',
  'statistics.read': 'admin',
  'users.manage': 'admin',
  'billing.manage': 'admin',
  'auditLog.read': 'admin',
  'organisation.manage': 'admin',
} as const satisfies Record<`${string}.${string}`, Role>;

export type Permission = keyof typeof MINIMUM_ROLES;

export function hasPermission(role: Role, permission: Permission): boolean {
  return role === 'admin' || MINIMUM_ROLES[permission] === role;
}
