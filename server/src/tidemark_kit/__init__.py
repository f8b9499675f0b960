"""The program that runs beside a monitor and sends its readings to a Tidemark server."""
