"""Scores an exported recogniser on rendered lines from a seed that training does not use."""

import argparse
import random
import unicodedata
from collections import defaultdict
from itertools import groupby, islice
from pathlib import Path

import numpy as np
import onnxruntime

from render import labelled_lines

SEED = 2**31

parser = argparse.ArgumentParser(description=__doc__)
parser.add_argument("folder", type=Path)
parser.add_argument("--lines", type=int, default=2000)
options = parser.parse_args()

classes = ["", *(options.folder / "characters.txt").read_text().splitlines()]
settings = onnxruntime.SessionOptions()
settings.intra_op_num_threads = 1
session = onnxruntime.InferenceSession(options.folder / "recogniser.onnx", settings)


def bare(text):
    return unicodedata.normalize("NFKC", text).replace(" ", "")


random.seed(SEED)
np.random.seed(SEED)
verdicts = defaultdict(list)
for image, label, style in islice(labelled_lines(set(classes)), options.lines):
    (probabilities,) = session.run(None, {"x": np.float32(image.transpose(2, 0, 1)[None] / 127.5 - 1)})
    reading = "".join(classes[index] for index, _ in groupby(probabilities[0].argmax(1)))
    for group in (style, "all"):
        verdicts[group].append(bare(reading) == bare(label))
for group, rights in sorted(verdicts.items()):
    print(f"{group}: {np.mean(rights):.1%} of {len(rights)} lines exactly right")
