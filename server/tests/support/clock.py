from datetime import timedelta

import pytest

from porchlight.clock import get_current_time


@pytest.fixture
def advance_clock(time_machine):
    """Freeze the clock. `advance_clock(minutes=5)` moves it forward."""
    time_machine.move_to(get_current_time(), tick=False)
    return lambda **duration: time_machine.shift(timedelta(**duration))
