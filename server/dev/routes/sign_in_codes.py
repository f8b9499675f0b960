from fastapi import APIRouter, Request

from dev.fakes.mailer import FakeMailer
from tidemark.accounts.schemas import EmailAddress
from tidemark.core.errors import NotFoundError
from tidemark.core.schemas import ApiModel

router = APIRouter()


class SignInCodeResponse(ApiModel):
    code: str


@router.get("/sign-in-code")
def get_sign_in_code(email: EmailAddress, request: Request) -> SignInCodeResponse:
    mailer: FakeMailer = request.app.state.context.adapters.mailer
    code = mailer.find_sign_in_code(email)
    if code is None:
        raise NotFoundError("SignInCode", email)
    return SignInCodeResponse(code=code)
