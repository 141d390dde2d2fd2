"""PP-OCRv4's recogniser in PyTorch, loaded from the stock ONNX file.

It differs from stock in two ways: lines are 32 px high instead of 48, which more than halves the work, and there is
an output step every 4 px instead of 8, so that narrow print still has room for CTC's blanks.
"""

import onnx
import torch
from onnx import numpy_helper
from torch import nn
from torch.nn import functional

from assets import asset

LINE_HEIGHT = 32
NECK_WIDTH = 120
# Strides of the 14 depthwise-separable blocks, and the stock names of the two squeeze-and-excite gates.
STRIDES = [1, 1, 1, (2, 1), 1, (1, 2), 1, 1, 1, 1, (2, 1), 1, (2, 1), 1]
GATES = {10: (106, 107), 11: (117, 118)}


class Stock:
    """The stock model's tensors, by Paddle's names, as PyTorch layers."""

    def __init__(self):
        model = onnx.load(asset("ch_PP-OCRv4_rec_infer.onnx"))
        self.characters = ["", *model.metadata_props[0].value.splitlines(), " "]
        self.tensors = {
            node.output[0]: torch.tensor(numpy_helper.to_array(node.attribute[0].t))
            for node in model.graph.node
            if node.op_type == "Constant"
        }

    def pair(self, name, second="b_0"):
        return self.tensors[f"{name}.w_0"], self.tensors[f"{name}.{second}"]

    def normalised_conv(self, conv, norm, stride=1):
        scale, shift = self.pair(f"batch_norm2d_{norm}")
        mean, variance = (self.tensors[f"batch_norm2d_{norm}.w_{index}"] for index in (1, 2))
        gain = scale / (variance + 1e-5).sqrt()
        return convolution(self.tensors[f"conv2d_{conv}.w_0"] * gain.view(-1, 1, 1, 1), shift - mean * gain, stride)

    def scaled_conv(self, index):
        """A backbone convolution with the scalar affine step after it folded in, and the one after its activation."""
        weight, bias = self.pair(f"conv2d_{157 + index}")
        scale, shift = self.pair(f"mobile_one_block_{index}", "w_1")
        return weight * scale, bias * scale + shift, *self.pair(f"whswish_b_{index + 1}", "w_1")

    def linear(self, index):
        weight, bias = self.pair(f"linear_{index}")
        return holding(nn.Linear(*weight.shape), weight.T, bias)

    def layer_norm(self, index):
        return holding(nn.LayerNorm(NECK_WIDTH), *self.pair(f"layer_norm_{index}"))


def holding(layer, weight, bias):
    layer.weight, layer.bias = nn.Parameter(weight.contiguous()), nn.Parameter(bias.clone())
    return layer


def convolution(weight, bias, stride=1, groups=1):
    outputs, inputs, height, width = weight.shape
    layer = nn.Conv2d(inputs * groups, outputs, (height, width), stride, (height // 2, width // 2), groups=groups)
    return holding(layer, weight, bias)


class Shift(nn.Module):
    def __init__(self, amount, channels):
        super().__init__()
        self.amount, self.channels = float(amount), channels

    def forward(self, x):
        return x + self.amount

    def as_convolution(self):
        """The same sum, in a form for which ONNX Runtime does not leave its fast memory layout."""
        ones = torch.ones(self.channels)
        return convolution(ones.view(-1, 1, 1, 1), ones * self.amount, groups=self.channels)


class Block(nn.Module):
    """Stock's scalar steps are folded into the convolutions, but for the shift that zero padding must not see."""

    def __init__(self, stock, index, input_scale):
        super().__init__()
        weight, bias, scale, shift = stock.scaled_conv(2 * index)
        self.depthwise = convolution(weight * input_scale, bias, STRIDES[index], groups=len(weight))
        weight, bias, self.output_scale, output_shift = stock.scaled_conv(2 * index + 1)
        self.output_shift = Shift(output_shift / self.output_scale, len(weight))
        self.gate = None
        if index in GATES:
            (squeeze, squeeze_bias), excite = (stock.pair(f"conv2d_{name}") for name in GATES[index])
            self.gate_shift = Shift(shift / scale, weight.shape[1])
            self.gate = nn.Sequential(
                nn.AdaptiveAvgPool2d(1), convolution(squeeze * scale, squeeze_bias), nn.ReLU(),
                convolution(*excite), nn.Hardsigmoid(),
            )  # fmt: skip
        else:
            bias = bias + shift * weight.sum((1, 2, 3))
        self.pointwise = convolution(weight * scale, bias)

    def forward(self, x):
        x = functional.hardswish(self.depthwise(x))
        if self.gate:
            x = self.gate_shift(x)
            x = x * self.gate(x)
        return self.output_shift(functional.hardswish(self.pointwise(x)))


class Mixer(nn.Module):
    """One transformer layer across the line."""

    def __init__(self, stock, index):
        super().__init__()
        self.before_attention, self.before_mlp = (stock.layer_norm(43 + 2 * index + n) for n in range(2))
        self.qkv, self.project, self.expand, self.reduce = (stock.linear(77 + 4 * index + n) for n in range(4))

    def forward(self, x):
        lines, steps, _ = x.shape
        query, key, value = self.qkv(self.before_attention(x)).reshape(lines, steps, 3, 8, 15).permute(2, 0, 3, 1, 4)
        attended = functional.scaled_dot_product_attention(query, key, value)
        x = x + self.project(attended.transpose(1, 2).reshape(lines, steps, NECK_WIDTH))
        return x + self.reduce(functional.silu(self.expand(self.before_mlp(x))))


class Neck(nn.Module):
    def __init__(self, stock, input_scale):
        super().__init__()
        self.input_scale = float(input_scale)
        layers = [nn.Sequential(stock.normalised_conv(142 + n, 148 + n), nn.SiLU()) for n in range(5)]
        self.narrow, self.widen, self.merge = nn.Sequential(*layers[:2]), layers[2], nn.Sequential(*layers[3:])
        self.mixers = nn.Sequential(Mixer(stock, 0), Mixer(stock, 1), stock.layer_norm(47))

    def forward(self, x):
        x = x.mean(2, keepdim=True) * self.input_scale
        context = self.mixers(self.narrow(x).squeeze(2).transpose(1, 2)).transpose(1, 2).unsqueeze(2)
        return self.merge(torch.cat([x, self.widen(context)], 1)).squeeze(2).transpose(1, 2)


class Recogniser(nn.Module):
    def __init__(self, stock, class_count):
        super().__init__()
        self.stem = stock.normalised_conv(10, 2, stride=2)
        self.blocks = nn.Sequential()
        scale = 1
        for index in range(len(STRIDES)):
            self.blocks.append(Block(stock, index, scale))
            scale = self.blocks[-1].output_scale
        self.neck = Neck(stock, scale)
        self.head = nn.Linear(NECK_WIDTH, class_count)

    def features(self, lines):
        return self.neck(self.blocks(self.stem(lines)))

    def forward(self, lines):
        return self.head(self.features(lines))
