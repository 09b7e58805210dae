import * as z from 'zod';
import type {Instant} from '../dates';
import {ROLES, userFieldsSchema, type User} from '../documents';
import {mailStatusSchema} from '../mail';

export const invitationRequestSchema = userFieldsSchema.pick({
  email: true,
  role: true,
});
export type InvitationRequest = z.output<typeof invitationRequestSchema>;

export const userChangesSchema = z.object({
  role: z.enum(ROLES).nullish(),
  active: z.boolean().nullish(),
});
export type UserChanges = z.output<typeof userChangesSchema>;

export const invitationSchema = z.object({
  id: z.string(),
  email: z.string(),
  role: z.enum(ROLES),
  createdAt: z.iso.datetime(),
  expiresAt: z.iso.datetime(),
  isExpired: z.boolean(),
  mail: mailStatusSchema.optional(),
});
export type Invitation = z.output<typeof invitationSchema>;

export interface ListedUser extends User {
  lastSyncAt?: Instant;
}

export interface UserListResponse {
  users: ListedUser[];
  invitations: Invitation[];
}

export const organisationOptionsSchema = z.object({
  timeZones: z.array(z.string()),
  currencies: z.array(z.object({code: z.string(), name: z.string()})),
});
export type OrganisationOptions = z.output<typeof organisationOptionsSchema>;
