import {z} from 'zod';

export const emailSchema = z
  .string()
  .trim()
  .min(1, 'Enter an e-mail address')
  .max(254, 'This e-mail address is too long')
  .pipe(z.email('Enter an e-mail address like name@example.com'));

export const optionalEmailSchema = z
  .string()
  .trim()
  .transform(text => text || undefined)
  .pipe(emailSchema.optional());

export const holderNameSchema = z
  .string()
  .trim()
  .min(1, 'Enter the holder’s name')
  .max(80, 'Use at most 80 characters');
