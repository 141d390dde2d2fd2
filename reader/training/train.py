"""Fine-tunes the recogniser on freshly rendered lines, for a given time, with one process a core."""

import argparse
import random
import time
from collections import defaultdict
from pathlib import Path

import cv2
import numpy as np
import torch
from torch.nn import functional

from fonts import STYLES, glyph
from network import LINE_HEIGHT, Recogniser, Stock
from phrases import characters
from render import labelled_lines

BATCH_PIXELS = 2400
WIDTH_BUCKET = 32
WARM_UP_STEPS = 30
# Steps are relative to each tensor's size, because folding left the layers on very different scales.
RATES = {"blocks": 0.0025, "neck": 0.007, "head": 0.025}


def as_input(images):
    return torch.from_numpy(np.stack(images)).permute(0, 3, 1, 2).float() / 127.5 - 1


def batches(classes):
    buckets = defaultdict(list)
    for image, label, _ in labelled_lines(classes):
        width = max(1, round(image.shape[1] / WIDTH_BUCKET + 0.2)) * WIDTH_BUCKET
        buckets[width].append((cv2.resize(image, (width, LINE_HEIGHT)), [classes[c] for c in label]))
        if len(buckets[width]) * width >= BATCH_PIXELS / 2:
            images, labels = zip(*buckets.pop(width))
            yield as_input(images), labels


@torch.no_grad()
def seed_head(model, stock):
    """A character that stock knows keeps its row. A new one starts from the rows of those it is mistaken for."""
    head = stock.linear(85)
    stock_index = {character: index for index, character in enumerate(stock.characters)}
    for index, character in enumerate(["", *characters()]):
        if character in stock_index:
            shares = functional.one_hot(torch.tensor(stock_index[character]), len(stock.characters)).float()
        else:
            inks = [ink for face in STYLES["typeset"][0][::3] if (ink := glyph(face, character)) is not None]
            images = [cv2.cvtColor(cv2.resize(255 - ink, (24, LINE_HEIGHT)), cv2.COLOR_GRAY2BGR) for ink in inks]
            lines = as_input([np.pad(image, ((0, 0), (12, 12), (0, 0)), constant_values=255) for image in images])
            shares = head(model.features(lines)).softmax(-1).sum((0, 1)).square()
            shares[[0, -1]] = 0
            shares /= shares.sum()
        model.head.weight[index], model.head.bias[index] = shares @ head.weight, shares @ head.bias


def parameter_groups(model):
    for name, tensor in model.named_parameters():
        if tensor.requires_grad:
            size = max(float(tensor.detach().square().mean().sqrt()), 0.05 if tensor.dim() == 1 else 0)
            yield {"params": [tensor], "peak": RATES[name.split(".")[0]] * size}


def ctc_loss(model, lines, labels):
    scores = model(lines).log_softmax(-1).transpose(0, 1)
    targets = torch.tensor([index for label in labels for index in label])
    lengths = [len(label) for label in labels]
    steps = [len(scores)] * len(labels)
    return functional.ctc_loss(scores, targets, steps, lengths, reduction="sum", zero_infinity=True) / len(targets)


def work(worker, model, options):
    """Workers update the shared weights without waiting for each other, which suits a busy machine."""
    random.seed(options.seed + worker)
    np.random.seed(options.seed + worker)
    optimiser = torch.optim.Adam(parameter_groups(model), betas=(0.9, 0.99), fused=True)
    stream = batches({character: index for index, character in enumerate(characters(), 1)})
    started, step, line_count, losses = time.time(), 0, 0, []
    while (progress := (time.time() - started) / 60 / options.minutes) < 1:
        step += 1
        for group in optimiser.param_groups:
            group["lr"] = group["peak"] * options.rate * min(1, step / WARM_UP_STEPS, (1 - progress) / 0.6)
        optimiser.zero_grad()
        for lines, labels in (next(stream), next(stream)):
            loss = ctc_loss(model, lines, labels)
            loss.backward()
            losses.append(loss.item())
            line_count += len(labels)
        torch.nn.utils.clip_grad_norm_(model.parameters(), 1)
        optimiser.step()
        if step % 100 == 0:
            print(f"worker {worker}: {progress:.0%}, {line_count} lines, loss {np.mean(losses[-200:]):.3f}", flush=True)
            if worker == 0:
                torch.save(model.state_dict(), options.weights)


def main():
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("weights", type=Path, help="where to save; training goes on from this file if it exists")
    parser.add_argument("--minutes", type=float, required=True)
    parser.add_argument("--workers", type=int, default=2)
    parser.add_argument("--frozen-blocks", type=int, default=3)
    parser.add_argument("--rate", type=float, default=1, help="multiplies the learning rates")
    parser.add_argument("--seed", type=int, default=0)
    options = parser.parse_args()

    torch.set_num_threads(1)
    torch.set_flush_denormal(True)
    cv2.setNumThreads(0)
    stock = Stock()
    model = Recogniser(stock, len(characters()) + 1).to(memory_format=torch.channels_last)
    if options.weights.exists():
        model.load_state_dict(torch.load(options.weights))
    else:
        seed_head(model, stock)
    model.stem.requires_grad_(False)
    model.blocks[: options.frozen_blocks].requires_grad_(False)
    torch.multiprocessing.start_processes(work, (model.share_memory(), options), options.workers, start_method="fork")
    torch.save(model.state_dict(), options.weights)


if __name__ == "__main__":
    main()
