import * as z from 'zod';
import {
  createTextSchema,
  nameSchema,
  type Organisation,
  type User,
} from '../documents';

export const MIN_PASSWORD_LENGTH = 10;
const MAX_PASSWORD_LENGTH = 256;

export const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH)
  .max(MAX_PASSWORD_LENGTH);

export const loginRequestSchema = z.object({
  email: createTextSchema(254).min(1).toLowerCase(),
  password: z.string().min(1).max(MAX_PASSWORD_LENGTH),
  useCookie: z.boolean().nullish(),
});
export type LoginRequest = z.output<typeof loginRequestSchema>;

export const acceptInvitationRequestSchema = z.object({
  invitationCode: createTextSchema(200).min(1),
  displayName: nameSchema,
  password: newPasswordSchema,
  useCookie: z.boolean().nullish(),
});
export type AcceptInvitationRequest = z.output<
  typeof acceptInvitationRequestSchema
>;

export interface SessionResponse {
  accessToken: string;
  /** Absent when the refresh token is in a cookie. */
  refreshToken?: string;
  user: User;
  organisation: Organisation;
}
