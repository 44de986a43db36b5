import re
from pathlib import Path

MODERATION_GUIDE = (Path(__file__).parents[3] / "docs" / "moderation.md").read_text("utf-8")


def build_statement(heading, **values):
    """Return the SQL block below `heading` in the guide, with its `<values>` replaced."""
    template = re.search(rf"### {heading}\n.*?```sql\n(.*?)```", MODERATION_GUIDE, re.S)[1]
    return re.sub(r"<(\w+)>", lambda match: str(values[match[1]]), template)
