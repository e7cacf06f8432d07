"""A stand-in for the sendsms interface of Kannel."""

from contextlib import contextmanager
from http.server import BaseHTTPRequestHandler, HTTPServer
from threading import Thread
from urllib.parse import parse_qsl, urlsplit

from trato.gateways.sms import KannelSettings, KannelSmsGateway

KANNEL_PASSWORD = "kannel-password"


class SendsmsHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        self.server.queries.append(dict(parse_qsl(urlsplit(self.path).query)))
        if self.server.status:
            self.send_response_only(self.server.status)
            self.end_headers()


@contextmanager
def serve_sendsms(port=0):
    """Record each query in `queries`, and answer with `status`, or not at all if it is None."""
    with HTTPServer(("127.0.0.1", port), SendsmsHandler) as server:
        server.queries, server.status = [], 202
        Thread(target=server.serve_forever, args=[0.01]).start()
        try:
            yield server
        finally:
            server.shutdown()


def build_kannel_gateway(port):
    url = f"http://127.0.0.1:{port}/cgi-bin/sendsms"
    return KannelSmsGateway(KannelSettings(url=url, username="trato", password=KANNEL_PASSWORD))
