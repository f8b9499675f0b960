from tidemark.core.errors import InvalidRequestError


class EmptySignatureError(InvalidRequestError):
    code = "emptySignature"


class GuardianRequiredError(InvalidRequestError):
    code = "guardianRequired"
