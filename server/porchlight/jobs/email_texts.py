"""The worker's emails. Their inputs are counts and branch settings, never a referral's data."""

from collections import Counter
from collections.abc import Sequence
from typing import NamedTuple

from porchlight.notifications.models import NotificationKind

# Singular and plural, for each kind that is emailed.
KIND_LABELS = {
    NotificationKind.NEW_REFERRAL: ("new referral", "new referrals"),
    NotificationKind.REPLY: ("reply", "replies"),
    NotificationKind.MENTION: ("mention", "mentions"),
}


class EmailText(NamedTuple):
    subject: str
    body: str


def format_count(count: int, singular: str, plural: str) -> str:
    return f"{count} {singular if count == 1 else plural}"


def build_unread_text(kinds: Sequence[NotificationKind]) -> EmailText:
    """Summarize the unread notifications whose kinds are `kinds`."""
    counts = Counter(kinds)
    items = [
        format_count(counts[kind], *labels) for kind, labels in KIND_LABELS.items() if counts[kind]
    ]
    lines = [
        "Waiting for you in Porchlight:",
        "",
        *(f"- {item}" for item in items),
        "",
        "Open the app for the details.",
        "",
        "You can turn these emails off in the app's Settings.",
    ]
    return EmailText(f"Waiting in Porchlight: {', '.join(items)}", "\n".join(lines))


def build_escalation_text(*, branch_name: str, target_minutes: int) -> EmailText:
    target = format_count(target_minutes, "minute", "minutes")
    lines = [
        f"A referral for {branch_name} is overdue.",
        f"It is still new and unassigned after the response target of {target}.",
        "",
        "Open Porchlight to take it, or ask a teammate to.",
    ]
    return EmailText(f"Overdue referral at {branch_name}", "\n".join(lines))
