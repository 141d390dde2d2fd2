"""Writes recogniser.onnx and characters.txt from trained weights."""

import argparse
from pathlib import Path

import torch
from torch import nn

from network import LINE_HEIGHT, Recogniser, Shift, Stock
from phrases import characters

parser = argparse.ArgumentParser(description=__doc__)
parser.add_argument("weights", type=Path)
parser.add_argument("folder", type=Path)
options = parser.parse_args()

model = Recogniser(Stock(), len(characters()) + 1)
model.load_state_dict(torch.load(options.weights))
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
