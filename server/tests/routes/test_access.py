"""Tries every route without a credential, from another branch and from another agency."""

import pytest

from tests.routes.operations import OPERATIONS, PATIENT_NAME

PROTECTED = [operation for operation in OPERATIONS if operation.security_scheme]
STAFF = [operation for operation in PROTECTED if operation.security_scheme == "sessionToken"]
PLATFORM = [operation for operation in PROTECTED if operation.security_scheme == "apiKey"]

# Path parameters that name no record of the agency under test.
UNSCOPED_PARAMETERS = {"branchCode", "key", "token"}
# For an outsider, these create a record in the outsider's own agency, or refuse the input.
OUTSIDER_STATUSES = {
    "POST /saved-views": 201,
    "PUT /saved-views/order": 422,
    "PUT /platform/members/{email}": 422,
    "PUT /platform/referrals/{externalId}": 201,
}


def get_outsider_status(operation):
    success_status = min(
        int(status) for status in operation.description["responses"] if status < "3"
    )
    names_a_record = operation.list_parameters("path").keys() - UNSCOPED_PARAMETERS
    return OUTSIDER_STATUSES.get(str(operation), 404 if names_a_record else success_status)


def list_leaks(response, referral):
    return [value for value in (PATIENT_NAME, str(referral.id)) if value in response.text]


def test_only_sign_in_and_health_are_public():
    public = {str(operation) for operation in OPERATIONS if not operation.security_scheme}

    assert public == {"POST /auth/code", "POST /auth/verify", "GET /health"}


def test_only_platform_routes_take_an_api_key():
    assert [entry for entry in OPERATIONS if entry.path.startswith("/platform/")] == PLATFORM


@pytest.mark.parametrize("operation", PROTECTED, ids=str)
async def test_owner_succeeds(operation, authorize_client, path_values):
    """Shows that the refusals below are caused by the caller, and not by the request."""
    response = await operation.send(await authorize_client(operation), path_values)

    assert response.is_success, response.text


async def collect_statuses(operations, client, path_values):
    return {str(entry): (await entry.send(client, path_values)).status_code for entry in operations}


async def test_missing_credential_gets_401(anonymous_client, path_values):
    statuses = await collect_statuses(PROTECTED, anonymous_client, path_values)

    assert statuses == dict.fromkeys(statuses, 401)


async def test_api_key_is_not_a_session_token(platform_client, path_values):
    statuses = await collect_statuses(STAFF, platform_client, path_values)

    assert statuses == dict.fromkeys(statuses, 401)


async def test_session_token_is_not_an_api_key(client, path_values):
    statuses = await collect_statuses(PLATFORM, client, path_values)

    assert statuses == dict.fromkeys(statuses, 401)


async def test_removed_member_gets_403(client, platform_client, member, path_values):
    await platform_client.delete(f"/platform/members/{member.email}")

    statuses = await collect_statuses(STAFF, client, path_values)

    assert statuses == dict.fromkeys(statuses, 403)


@pytest.mark.parametrize("operation", STAFF, ids=str)
async def test_other_branch_sees_nothing(
    operation, authorize_client, path_values, referral, create_branch, create_member
):
    outsider = await create_member(branches=[await create_branch()])

    response = await operation.send(await authorize_client(operation, member=outsider), path_values)

    assert response.status_code == get_outsider_status(operation)
    assert list_leaks(response, referral) == []


@pytest.mark.parametrize("operation", PROTECTED, ids=str)
async def test_other_agency_sees_nothing(
    operation,
    authorize_client,
    path_values,
    referral,
    member,
    create_agency,
    create_branch,
    create_member,
):
    agency = await create_agency()
    branch = await create_branch(agency=agency, code="north")
    outsider = await create_member(agency=agency, branches=[branch])
    client = await authorize_client(operation, agency=agency, member=outsider)

    response = await operation.send(client, path_values)

    assert response.status_code == get_outsider_status(operation)
    assert list_leaks(response, referral) == []
    assert str(member.id) not in response.text
