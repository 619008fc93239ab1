import type { ReactElement } from 'react';
import { LegalDocumentView } from '../../components/legal/LegalDocumentView';
import { TERMS_OF_USE } from '../../components/legal/termsOfUse';

export function TermsScreen(): ReactElement {
  return <LegalDocumentView document={TERMS_OF_USE} />;
}
