import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from tests.routes.operations import OPERATIONS
from tests.routes.strategies import generate_request


@pytest.mark.parametrize("operation", OPERATIONS, ids=str)
@settings(max_examples=40)
@given(data=st.data())
async def test_no_input_causes_a_server_error(operation, authorize_client, path_values, data):
    path_changes, request_input = data.draw(generate_request(operation))

    client = await authorize_client(operation)
    response = await operation.send(client, path_values | path_changes, request_input)

    assert not response.is_server_error
