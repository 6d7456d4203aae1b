import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { type Control, useForm } from 'react-hook-form';
import { z } from 'zod';

import { isApiFailure } from '@/api/ApiError';
import { shortTextSchema } from '@/domain/fieldSchemas';
import { useAttempt } from '@/screens/shared/useAttempt';
import { useServices } from '@/services/ServicesContext';
import type { Credentials } from '@/types/api';

const schema = z.object({ username: shortTextSchema, password: z.string().min(1, 'required').max(200, 'textTooLong') });

interface SignInForm {
  control: Control<z.infer<typeof schema>>;
  failureText?: string;
  submitForm: () => Promise<unknown>;
  /** Set once the server has accepted a first password, which the user must replace. */
  firstCredentials?: Credentials;
  clearFirstCredentials: () => void;
}

export function useSignInForm(initialUsername: string): SignInForm {
  const { session } = useServices();
  const { attemptAction, failureText } = useAttempt();
  const [firstCredentials, setFirstCredentials] = useState<Credentials>();
  const { control, handleSubmit, resetField, setError } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { username: initialUsername, password: '' },
  });

  async function signIn(credentials: Credentials): Promise<void> {
    try {
      await session.signIn(credentials);
    } catch (error) {
      if (isApiFailure(error, 'password_change_required')) {
        resetField('password');
        return setFirstCredentials(credentials);
      }
      if (!isApiFailure(error, 'wrong_password')) throw error;
      setError('password', { message: 'wrongPassword' }, { shouldFocus: true });
    }
  }

  return {
    control,
    failureText,
    firstCredentials,
    submitForm: handleSubmit((credentials) => attemptAction(() => signIn(credentials))),
    clearFirstCredentials: () => setFirstCredentials(undefined),
  };
}
