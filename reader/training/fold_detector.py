"""Writes detector.onnx: stock PP-OCRv4 with its scalar scales and shifts folded into the convolutions.

The outputs stay the same. For each such step, ONNX Runtime would leave its blocked memory layout and come back.
"""

import sys
from pathlib import Path

import numpy as np
import onnx
from onnx import helper, numpy_helper

from assets import asset


def fold(model):
    graph = model.graph
    values = {t.name: numpy_helper.to_array(t) for t in graph.initializer}
    values |= {n.output[0]: numpy_helper.to_array(n.attribute[0].t) for n in graph.node if n.op_type == "Constant"}
    nodes = [n for n in graph.node if n.op_type != "Constant"]

    def users(node):
        return [n for n in nodes if node.output[0] in n.input]

    def is_padded(conv):
        return any(any(a.ints) for a in conv.attribute if a.name == "pads")

    def scalar_step(node, op):
        """The only user of `node`, when it applies `op` with one number, and that number."""
        following = users(node)
        if len(following) != 1 or following[0].op_type != op:
            return None, None
        number = next((values[i] for i in following[0].input if i in values and values[i].size == 1), None)
        return (following[0], float(number.ravel()[0])) if number is not None else (None, None)

    def affine_after(node):
        mul, scale = scalar_step(node, "Mul")
        add, shift = scalar_step(mul, "Add") if mul else (None, None)
        return (mul, add, scale, shift) if add else None

    def put(array):
        name = f"folded_{len(values)}"
        values[name] = np.asarray(array, np.float32)
        return name

    def weights(conv):
        kernel = values[conv.input[1]]
        return kernel, values[conv.input[2]] if len(conv.input) > 2 else np.zeros(len(kernel), np.float32)

    def set_weights(conv, kernel, bias):
        conv.input[1:] = [put(kernel), put(bias)]

    def absorb(node, *steps):
        node.output[0] = steps[-1].output[0]
        for step in steps:
            nodes.remove(step)

    for conv in [n for n in nodes if n.op_type == "Conv"]:
        kernel, bias = weights(conv)
        if affine := affine_after(conv):
            mul, add, scale, shift = affine
            set_weights(conv, kernel * scale, bias * scale + shift)
            absorb(conv, mul, add)
        following = users(conv)
        if [n.op_type for n in following] != ["Add", "Mul"] or users(following[0])[0].op_type != "Clip":
            continue
        gate, product = following
        absorb(gate, users(gate)[0])
        gate.CopyFrom(helper.make_node("HardSigmoid", [conv.output[0]], list(gate.output), alpha=1 / 6, beta=0.5))
        absorb(product, users(product)[0])
        if not (affine := affine_after(product)):
            continue
        mul, add, scale, shift = affine
        if all(n.op_type == "Conv" and not is_padded(n) for n in users(add)):
            for user in users(add):
                next_kernel, next_bias = weights(user)
                set_weights(user, next_kernel * scale, next_bias + shift * next_kernel.sum((1, 2, 3)))
            absorb(product, mul, add)
        else:
            # Padding would be shifted too, so the step stays, as a convolution.
            channels = len(kernel)
            absorb(mul, add)
            inputs = [product.output[0], put(np.full((channels, 1, 1, 1), scale)), put(np.full(channels, shift))]
            mul.CopyFrom(helper.make_node("Conv", inputs, list(mul.output), group=channels, kernel_shape=[1, 1]))

    used = {name for node in nodes for name in node.input}
    tensors = [numpy_helper.from_array(array, name) for name, array in values.items() if name in used]
    folded = helper.make_graph(nodes, graph.name, graph.input, graph.output, tensors)
    return helper.make_model(folded, opset_imports=model.opset_import, ir_version=model.ir_version)


if __name__ == "__main__":
    onnx.save(fold(onnx.load(asset("ch_PP-OCRv4_det_infer.onnx"))), Path(sys.argv[1]) / "detector.onnx")
