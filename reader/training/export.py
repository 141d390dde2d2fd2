"""Writes recogniser.onnx and characters.txt from the weights that the two stages of training left."""

import argparse
from pathlib import Path

import torch
from torch import nn

from network import LINE_HEIGHT, Recogniser, Shift, Stock
from phrases import characters

# The second stage alone reads rendered lines best, but real logos worse. A blend keeps some of both.
FIRST_STAGE_SHARE = 0.3

parser = argparse.ArgumentParser(description=__doc__)
parser.add_argument("first_stage", type=Path)
parser.add_argument("second_stage", type=Path)
parser.add_argument("folder", type=Path)
options = parser.parse_args()

model = Recogniser(Stock(), len(characters()) + 1)
first, second = torch.load(options.first_stage), torch.load(options.second_stage)
model.load_state_dict({name: second[name].lerp(first[name], FIRST_STAGE_SHARE) for name in first})
for block in model.blocks:
    for name, layer in list(block.named_children()):
        if isinstance(layer, Shift):
            setattr(block, name, layer.as_convolution())

options.folder.mkdir(parents=True, exist_ok=True)
torch.onnx.export(
    nn.Sequential(model, nn.Softmax(-1)).eval(),
    (torch.zeros(1, 3, LINE_HEIGHT, 160),),
    options.folder / "recogniser.onnx",
    input_names=["x"],
    output_names=["probabilities"],
    dynamic_axes={"x": {3: "width"}, "probabilities": {1: "steps"}},
    opset_version=17,
    dynamo=False,
)
(options.folder / "characters.txt").write_text("".join(f"{character}\n" for character in characters()))
