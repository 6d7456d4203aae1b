import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Verification } from '@/types/api';

import { Badge, InlineStatus } from './Badge';
import { verificationStyles } from './caseIcons';

interface VerificationBadgeProps {
  verification: Verification;
  /** Without its pill, for use within a row's text. */
  isInline?: boolean;
}

export function VerificationBadge({ verification, isInline = false }: VerificationBadgeProps): ReactNode {
  const { t } = useTranslation();
  const Status = isInline ? InlineStatus : Badge;
  return <Status label={t(`verification.${verification}`)} {...verificationStyles[verification]} />;
}
