"""Builders of test messages."""

from email.message import EmailMessage


def build_message(*, subject="Referral", text="See attached.", attachments=None):
    """`attachments` maps file names to content, which is always declared as generic binary."""
    message = EmailMessage()
    message["From"] = "Dana Reyes <dana@hospital.example>"
    message["To"] = "intake@agency.example"
    message["Subject"] = subject
    message["Date"] = "Tue, 05 Jan 2027 09:30:00 -0800"
    message.set_content(text)
    for name, content in (attachments or {}).items():
        message.add_attachment(content, "application", "octet-stream", filename=name)
    return message


def build_forward(forwarded_message):
    message = build_message(subject="Fwd: Referral", text="Please review.")
    message.add_attachment(forwarded_message, filename="Original.eml")
    return message
