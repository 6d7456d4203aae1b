import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { PasswordField } from '@/components/fields/PasswordField';

export const passwordChangeSchema = z
  .object({
    currentPassword: z.string().min(1, 'required'),
    newPassword: z.string().min(8, 'passwordTooShort'),
    repeatedPassword: z.string(),
  })
  .refine((values) => values.newPassword !== values.currentPassword, {
    path: ['newPassword'],
    message: 'passwordUnchanged',
  })
  .refine((values) => values.repeatedPassword === values.newPassword, {
    path: ['repeatedPassword'],
    message: 'passwordsDiffer',
  });

export type PasswordChangeValues = z.infer<typeof passwordChangeSchema>;

export function NewPasswordFields({ control }: { control: Control<PasswordChangeValues> }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <PasswordField
        hasNextInput
        control={control}
        name="newPassword"
        label={t('profile.newPassword')}
        autoComplete="new-password"
      />
      <PasswordField
        control={control}
        name="repeatedPassword"
        label={t('profile.repeatedPassword')}
        autoComplete="new-password"
      />
    </>
  );
}
