"""Finds the files that fetch-assets.sh gathered in $TRAINING_ASSETS."""

import os
from functools import cache
from pathlib import Path


@cache
def _paths_by_name():
    return {path.name: path for path in Path(os.environ["TRAINING_ASSETS"]).rglob("*")}


def asset(name):
    return _paths_by_name()[name]
