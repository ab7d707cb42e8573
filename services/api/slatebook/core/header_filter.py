from starlette.types import ASGIApp, Receive, Scope, Send


def drop_underscore_headers(application: ASGIApp) -> ASGIApp:
    """Wrap `application` so that it receives no request header whose name has an underscore.

    WSGI maps `X_Forwarded_For` and `X-Forwarded-For` to one variable, so a client could append
    an address of its choice to the one that the proxy wrote.
    """

    async def handle_connection(scope: Scope, receive: Receive, send: Send) -> None:
        if "headers" in scope:
            scope["headers"] = [header for header in scope["headers"] if b"_" not in header[0]]
        await application(scope, receive, send)

    return handle_connection
