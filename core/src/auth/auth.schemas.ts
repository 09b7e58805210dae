import * as z from 'zod';
import {
  createTextSchema,
  emailSchema,
  nameSchema,
  ROLES,
  type Organisation,
  type User,
} from '../documents';

export const MIN_PASSWORD_LENGTH = 10;
export const INVITATION_LIFETIME_DAYS = 7;
export const RESET_CODE_LIFETIME_MINUTES = 60;
const MAX_PASSWORD_LENGTH = 256;

const passwordSchema = z.string().min(1).max(MAX_PASSWORD_LENGTH);
const codeSchema = createTextSchema(200).min(1);

const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH)
  .max(MAX_PASSWORD_LENGTH);

export const loginRequestSchema = z.object({
  email: createTextSchema(254).min(1).toLowerCase(),
  password: passwordSchema,
  useCookie: z.boolean().nullish(),
});
export type LoginRequest = z.output<typeof loginRequestSchema>;

export const invitationCodeRequestSchema = z.object({
  invitationCode: codeSchema,
});

export const invitationSummarySchema = z.object({
  organisationName: z.string(),
  email: z.string(),
  role: z.enum(ROLES),
});
export type InvitationSummary = z.output<typeof invitationSummarySchema>;

export const acceptInvitationRequestSchema = invitationCodeRequestSchema.extend(
  {
    displayName: nameSchema,
    password: newPasswordSchema,
    useCookie: z.boolean().nullish(),
  },
);
export type AcceptInvitationRequest = z.output<
  typeof acceptInvitationRequestSchema
>;

export const resetCodeRequestSchema = z.object({
  email: emailSchema.toLowerCase(),
});
export type ResetCodeRequest = z.output<typeof resetCodeRequestSchema>;

export const resetPasswordRequestSchema = z.object({
  resetCode: codeSchema,
  password: newPasswordSchema,
});
export type ResetPasswordRequest = z.output<typeof resetPasswordRequestSchema>;

export const changePasswordRequestSchema = z.object({
  currentPassword: passwordSchema,
  newPassword: newPasswordSchema,
});
export type ChangePasswordRequest = z.output<
  typeof changePasswordRequestSchema
>;

export interface SessionResponse {
  accessToken: string;
  /** Absent when the refresh token is in a cookie. */
  refreshToken?: string;
  user: User;
  organisation: Organisation;
}
