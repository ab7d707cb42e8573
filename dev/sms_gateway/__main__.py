"""Run as `python -m sms_gateway --port N` from services/api, with dev/ on PYTHONPATH."""

import argparse
import os

import uvicorn

from sms_gateway.gateway import SmsGateway

if __name__ == "__main__":
    parser = argparse.ArgumentParser(description="Serve the stand-in SMS gateway on loopback.")
    parser.add_argument("--port", type=int, required=True)
    port = parser.parse_args().port
    gateway = SmsGateway(secret=os.environ["WEBHOOK_SECRET"], public_url=os.environ["PUBLIC_URL"])
    uvicorn.run(gateway.build_app(), host="127.0.0.1", port=port, log_level="warning")
