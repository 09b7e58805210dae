import type {ConflictReason, InvalidReason, Role} from '../../documents';
import {hasPermission, type Permission} from '../../permissions';
import type {PushOutcome} from '../protocol.types';

export const OK_OUTCOME: PushOutcome = {status: 'ok'};

export function createConflictOutcome(
  reason: ConflictReason,
  message: string,
): PushOutcome {
  return {status: 'conflict', reason, message};
}

export function createInvalidOutcome(
  reason: InvalidReason,
  message: string,
): PushOutcome {
  return {status: 'invalid', reason, message};
}

/** Returns the refusal, or undefined when `role` holds `permission`. */
export function checkPermission(
  role: Role,
  permission: Permission,
): PushOutcome | undefined {
  return hasPermission(role, permission)
    ? undefined
    : createInvalidOutcome(
        'forbidden',
        `role=${role} lacks permission=${permission}`,
      );
}
