import { formatDate, type CalendarDate } from '@zaure/domain/calendarDates';
import type { ReactElement } from 'react';
import { AppText } from '../common/AppText';
import { Notice } from '../common/Notice';
import { ScrollBody } from '../common/ScrollBody';
import { Section } from '../common/Section';
import { StackHeader } from '../common/StackHeader';

export interface LegalDocument {
  title: string;
  revisionDate: CalendarDate;
  summary: string;
  sections: { heading: string; paragraphs: string[] }[];
}

export function LegalDocumentView({ document }: { document: LegalDocument }): ReactElement {
  return (
    <>
      <StackHeader title={document.title} />
      <ScrollBody className="gap-6 px-6 pt-5">
        <Notice message={document.summary} />
        {document.sections.map(({ heading, paragraphs }) => (
          <Section key={heading} title={heading}>
            {paragraphs.map((paragraph) => (
              <AppText key={paragraph} selectable>
                {paragraph}
              </AppText>
            ))}
          </Section>
        ))}
        <AppText variant="small" color="textMuted">
          Last changed on {formatDate(document.revisionDate, 'D MMMM YYYY')}.
        </AppText>
      </ScrollBody>
    </>
  );
}
