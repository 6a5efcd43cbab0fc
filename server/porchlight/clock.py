from datetime import UTC, datetime


def get_current_time() -> datetime:
    """Return the current instant in UTC. Timestamps are bound from Python, never SQL `now()`."""
    return datetime.now(UTC)
