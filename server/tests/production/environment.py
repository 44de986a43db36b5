import re
from pathlib import Path

ENV_EXAMPLE = (Path(__file__).parents[2] / ".env.example").read_text()
REQUIRED_NAMES = re.findall(r"^(\w+)=", ENV_EXAMPLE, re.M)
ALL_NAMES = re.findall(r"(\w+)=", ENV_EXAMPLE)
TOKEN_KEY = "5b1e9c0d7a34f8626d90c3be17a5f4e8"
