from http import HTTPStatus

from tidemark.core.errors import DomainError


class AppointmentHasChartError(DomainError):
    status = HTTPStatus.CONFLICT
    code = "appointmentHasChart"
