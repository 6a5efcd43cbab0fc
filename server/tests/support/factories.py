"""Factories that commit rows directly. Keyword arguments override any column."""

from datetime import date
from itertools import count

import pytest

from porchlight.agencies.api_keys import generate_api_key, hash_api_key
from porchlight.agencies.models import Agency, AgencyDomain, Branch, Role, User
from porchlight.auth.sessions import start_session
from porchlight.auth.tokens import encode_token
from porchlight.clock import get_current_time
from porchlight.referrals.enums import ServiceLine
from porchlight.referrals.models import Referral

serial_numbers = count(1)


@pytest.fixture
def insert_row(session_factory):
    async def _insert_row(row):
        async with session_factory.begin() as db:
            db.add(row)
        return row

    return _insert_row


@pytest.fixture
def create_agency(insert_row):
    """The returned agency also has `api_key` and `domain` attributes."""

    async def _create_agency(*, domain=None, name="Harbor Home Care"):
        api_key = generate_api_key()
        agency = await insert_row(Agency(name=name, api_key_hash=hash_api_key(api_key)))
        agency.api_key = api_key
        agency.domain = domain or f"agency{next(serial_numbers)}.example"
        await insert_row(AgencyDomain(domain=agency.domain, agency_id=agency.id))
        return agency

    return _create_agency


@pytest.fixture
async def agency(create_agency):
    return await create_agency(domain="harbor.example")


@pytest.fixture
def create_branch(insert_row, agency):
    async def _create_branch(*, agency=agency, **columns):
        code = f"branch-{next(serial_numbers)}"
        defaults = {"code": code, "name": code.title(), "time_zone": "America/Chicago"}
        return await insert_row(Branch(agency_id=agency.id, **defaults | columns))

    return _create_branch


@pytest.fixture
async def branch(create_branch):
    return await create_branch(code="north", name="North")


@pytest.fixture
def create_member(insert_row, agency, branch):
    async def _create_member(*, agency=agency, branches=(branch,), **columns):
        number = next(serial_numbers)
        defaults = {
            "email": f"member{number}@{agency.domain}",
            "display_name": f"Member {number}",
            "role": Role.COORDINATOR,
            "branch_ids": [branch.id for branch in branches],
        }
        return await insert_row(User(agency_id=agency.id, **defaults | columns))

    return _create_member


@pytest.fixture
async def member(create_member):
    return await create_member(email="dana@harbor.example", display_name="Dana Reyes")


@pytest.fixture
def create_token(session_factory, settings):
    """Start a session of `user` and return its token."""

    async def _create_token(user):
        async with session_factory.begin() as db:
            return encode_token(settings, start_session(db, user=user))

    return _create_token


@pytest.fixture
def create_referral(insert_row, branch):
    """Derived columns get fixed values. Use the platform API to test how they are computed."""

    async def _create_referral(*, branch=branch, **columns):
        received_at = columns.get("received_at", get_current_time())
        number = next(serial_numbers)
        defaults = {
            "external_id": f"R-{number}",
            "service_line": ServiceLine.HOME_HEALTH,
            "patient_first": "Margaret",
            "patient_last": "Okafor",
            "dob": date(1941, 3, 9),
            "source_facility": "Lakeside General",
            "received_at": received_at,
            "updated_at": received_at,
            "received_on": received_at.date(),
            "search_text": "margaret okafor lakeside general",
            "patient_match_key": f"patient-{number}",
        }
        return await insert_row(
            Referral(agency_id=branch.agency_id, branch_id=branch.id, **defaults | columns)
        )

    return _create_referral


@pytest.fixture
async def referral(create_referral):
    return await create_referral()
