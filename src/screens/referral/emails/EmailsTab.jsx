import { EmptyState } from '../../../components/common';
import { EmailCard } from './EmailCard';

export function EmailsTab({ record: { emails, documents }, emailsLoad }) {
  if (emails.length === 0) {
    return (
      <EmptyState
        icon="email-outline"
        title="No emails"
        message="Emails that your agency sends or receives about this referral appear here."
      />
    );
  }
  return emails.map((email, index) => (
    <EmailCard
      key={email.id}
      email={email}
      documents={documents}
      emailsLoad={emailsLoad}
      isInitiallyExpanded={index === 0}
    />
  ));
}
