from email import message_from_bytes, policy
from socketserver import StreamRequestHandler, ThreadingTCPServer
from threading import Event, Thread


class SmtpHandler(StreamRequestHandler):
    def handle(self):
        self.wfile.write(b"220 Ready\r\n")
        for line in self.rfile:
            if line.upper().startswith(b"DATA"):
                self.receive_message()
            elif line.upper().startswith(b"QUIT"):
                self.wfile.write(b"221 Closing\r\n")
                return
            self.wfile.write(b"250 OK\r\n")

    def receive_message(self):
        self.wfile.write(b"354 Send the message\r\n")
        lines = []
        for line in self.rfile:
            if line == b".\r\n":
                message = message_from_bytes(b"".join(lines), policy=policy.default)
                self.server.sink.messages.append(message)
                self.server.sink.may_acknowledge.wait()
                return
            lines.append(line.removeprefix(b"."))


class SmtpServer(ThreadingTCPServer):
    allow_reuse_address = True
    daemon_threads = True


class SmtpSink:
    """Stores each e-mail. While `may_acknowledge` is clear, the sender waits for the reply."""

    def __init__(self, port):
        self.port = port
        self.messages = []
        self.may_acknowledge = Event()
        self.server = None

    def start(self):
        self.may_acknowledge.set()
        if self.server is None:
            self.server = SmtpServer(("127.0.0.1", self.port), SmtpHandler)
            self.server.sink = self
            Thread(target=self.server.serve_forever, daemon=True).start()

    def stop(self):
        if self.server is not None:
            self.server.shutdown()
            self.server.server_close()
            self.server = None

    def list_messages(self, recipient):
        return [message for message in self.messages if message["To"] == recipient]
