import type { ReactElement } from 'react';
import { LegalDocumentView } from '../../components/legal/LegalDocumentView';
import { PRIVACY_NOTICE } from '../../components/legal/privacyNotice';

export function PrivacyNoticeScreen(): ReactElement {
  return <LegalDocumentView document={PRIVACY_NOTICE} />;
}
