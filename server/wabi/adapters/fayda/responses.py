from pydantic import BaseModel, ConfigDict, ValidationError
from pydantic.alias_generators import to_camel

from wabi.adapters.fayda.errors import build_error, report_outage


class IdaModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, hide_input_in_errors=True)


class IdaError(IdaModel):
    """`errorMessage` is not read, because IDA quotes the ID number in some messages."""

    error_code: str


class IdaResult(IdaModel):
    masked_mobile: str | None = None
    kyc_status: bool = False
    identity: str | None = None
    session_key: str | None = None


class IdaResponse(IdaModel):
    response: IdaResult | None = None
    errors: list[IdaError] | None = None


def parse_response(body: bytes) -> IdaResult:
    """Return the result or raise the first error. IDA answers both with HTTP 200."""
    try:
        ida_response = IdaResponse.model_validate_json(body)
    except ValidationError:
        raise report_outage("the response body is not an IDA response") from None
    if ida_response.errors:
        raise build_error(ida_response.errors[0].error_code)
    if ida_response.response is None:
        raise report_outage("both response and errors are null")
    return ida_response.response
