import {z} from 'zod';
import {emailSchema} from '../../utils/validation';

export const SIGN_IN_CODE_LENGTH = 6;

export const signInFormSchema = z.discriminatedUnion('method', [
  z.object({
    method: z.literal('code'),
    email: emailSchema,
    signInCode: z
      .string()
      .length(SIGN_IN_CODE_LENGTH, 'Enter the 6-digit code from the e-mail'),
  }),
  z.object({
    method: z.literal('password'),
    email: emailSchema,
    password: z.string().min(1, 'Enter your password'),
  }),
]);

export type SignInForm = z.infer<typeof signInFormSchema>;
