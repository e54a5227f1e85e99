"""Sends valid and invalid requests generated from openapi.json. None may cause a server error."""

import json

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given
from hypothesis import settings as hypothesis_settings
from schemathesis import GenerationMode

from dev.settings import SERVER_DIRECTORY

SCHEMA = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.json")
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]
SETTINGS = hypothesis_settings(
    max_examples=20, derandomize=True, deadline=None, phases=[Phase.generate], suppress_health_check=list(HealthCheck)
)


def generate_cases(operation):
    cases = []

    @SETTINGS
    @given(operation.as_strategy(GenerationMode.POSITIVE) | operation.as_strategy(GenerationMode.NEGATIVE))
    def collect_case(case):
        cases.append(case)

    collect_case()
    return cases


def substitute_existing_ids(case, resource_ids):
    """A random id stops at a 404, so existing ids take the rest of the input further."""
    for parameters in (case.path_parameters, case.query, case.body):
        if isinstance(parameters, dict):
            parameters.update({name: resource_ids[name] for name in parameters.keys() & resource_ids.keys()})


def build_request_options(case):
    options = case.as_transport_kwargs(base_url="http://testserver")
    headers = {
        name: value.encode("latin-1") for name, value in options["headers"].items() if name.lower() != "authorization"
    }
    body = {"content": json.dumps(options["json"])} if "json" in options else {"files": options.get("files")}
    return {"method": options["method"], "url": options["url"], "params": options["params"], "headers": headers, **body}


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
async def test_generated_requests_cause_no_server_error(operation, member_client, staff_client, resource_ids):
    client = staff_client if operation.path.startswith("/staff/") else member_client

    for case in generate_cases(operation):
        substitute_existing_ids(case, resource_ids)
        options = build_request_options(case)
        assert (await client.request(**options)).status_code < 500, options
