import { createContext, use } from 'react';

import type { User } from '@/types/api';

import type { Services } from '.';
import type { UserServices } from './userServices';

export const ServicesContext = createContext<Services | undefined>(undefined);
export const SignedInContext = createContext<{ user: User; services: UserServices } | undefined>(undefined);

export function useServices(): Services {
  return requireProvided(use(ServicesContext), 'ServicesContext');
}

export function useUserServices(): UserServices {
  return requireProvided(use(SignedInContext), 'SignedInContext').services;
}

export function useUser(): User {
  return requireProvided(use(SignedInContext), 'SignedInContext').user;
}

function requireProvided<Value>(value: Value | undefined, contextName: string): Value {
  if (!value) throw new Error(`the component is rendered outside ${contextName}`);
  return value;
}
