import type { ReactElement } from 'react';
import { ContactRow } from '../common/ContactRow';
import { Menu } from '../common/Menu';
import { Notice } from '../common/Notice';

interface ResetCodeNoticeProps {
  isEmailIdentifier: boolean;
  supportEmail: string;
}

/** Says where a requested code arrives, without revealing whether the account exists. */
export function ResetCodeNotice({
  isEmailIdentifier,
  supportEmail,
}: ResetCodeNoticeProps): ReactElement {
  if (isEmailIdentifier) {
    return (
      <Notice
        icon="mail-outline"
        message="If that email has an account, the code is on its way. Check your spam folder too."
      />
    );
  }
  return (
    <>
      <Notice message="The code comes by email, not SMS. No email on your account? Ask us for a code." />
      <Menu>
        <ContactRow kind="email" title="Email us" value={supportEmail} />
      </Menu>
    </>
  );
}
