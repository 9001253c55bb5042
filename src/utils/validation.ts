import {z} from 'zod';

export const emailSchema = z
  .string()
  .trim()
  .min(1, 'Enter an e-mail address')
  .max(254, 'This e-mail address is too long')
  .pipe(z.email('Enter an e-mail address like name@example.com'));
