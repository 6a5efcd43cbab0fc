"""When a failed email is tried again."""

from datetime import datetime, timedelta
from smtplib import SMTPRecipientsRefused

from porchlight.clock import get_current_time
from porchlight.mail import MailUnavailableError

RETRY_DELAY = timedelta(seconds=10)
# A permanent refusal is retried too, since a misconfigured relay gives the same reply.
REFUSED_RECIPIENT_RETRY_DELAY = timedelta(minutes=10)
FIRST_PERMANENT_SMTP_CODE = 500


def compute_retry_time(error: MailUnavailableError) -> datetime:
    cause = error.__cause__
    is_refused = isinstance(cause, SMTPRecipientsRefused) and all(
        code >= FIRST_PERMANENT_SMTP_CODE for code, _ in cause.recipients.values()
    )
    return get_current_time() + (REFUSED_RECIPIENT_RETRY_DELAY if is_refused else RETRY_DELAY)
