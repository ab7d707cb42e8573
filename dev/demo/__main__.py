"""Run as `python -m demo` from services/api, with dev/ on PYTHONPATH."""

import django

if __name__ == "__main__":
    django.setup()

    from demo.load import load_demo_workspace

    load_demo_workspace()
