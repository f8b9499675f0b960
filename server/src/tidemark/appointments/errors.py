from http import HTTPStatus

from tidemark.core.errors import DomainError


class AppointmentHasChartError(DomainError):
    status = HTTPStatus.CONFLICT
    code = "appointmentHasChart"


class AppointmentHasPaymentError(DomainError):
    status = HTTPStatus.CONFLICT
    code = "appointmentHasPayment"


class AppointmentNotDeletableError(DomainError):
    status = HTTPStatus.CONFLICT
    code = "appointmentNotDeletable"


class OfficeArchivedError(DomainError):
    status = HTTPStatus.CONFLICT
    code = "officeArchived"


class PayerArchivedError(DomainError):
    status = HTTPStatus.CONFLICT
    code = "payerArchived"


class InvalidDateRangeError(DomainError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "invalidDateRange"
