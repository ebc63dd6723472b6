"""Reads the project's TSV files: UTF-8, a header row, no quoting."""

import csv
from collections.abc import Iterator
from pathlib import Path

DATA_DIRECTORY = Path(__file__).parent / "data"


def read_tsv_rows(path: Path) -> Iterator[dict[str, str]]:
    with path.open(encoding="utf-8", newline="") as file:
        yield from csv.DictReader(file, delimiter="\t", quoting=csv.QUOTE_NONE, restval="")
