"""Writes `openapi.json`. With `--check`, fails when the committed file is stale."""

import argparse
import json
import sys
from pathlib import Path

from dev.api import app

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--check", action="store_true")
    document = json.dumps(app.openapi(), indent=2, ensure_ascii=False) + "\n"
    if not parser.parse_args().check:
        OPENAPI_PATH.write_text(document, encoding="utf-8")
    elif OPENAPI_PATH.read_text(encoding="utf-8") != document:
        sys.exit("openapi.json is stale: run `npm run generate:api`.")


if __name__ == "__main__":
    main()
