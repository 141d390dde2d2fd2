"""Prints a phrase in some style, then wears it as paper and cameras do."""

from random import choice, choices, randint, random, uniform

import cv2
import numpy as np

from fonts import CELL_HEIGHT, EM, STYLES, glyph
from network import LINE_HEIGHT
from pen import WAYS, written
from phrases import FULL_WIDTH, label_of, phrase

STYLE_SHARES = {"thermal": 58, "typeset": 13, "logo": 16, "hand": 13}
FALLBACK_FACE = ("ipag.ttf", None)
MARGIN = 24


def resized(image, width, height):
    return cv2.resize(image, (max(1, round(width)), max(1, round(height))), interpolation=cv2.INTER_AREA)


def smooth_noise(shape, cell_width, cell_height):
    height, width = shape
    coarse = np.random.rand(int(height / cell_height) + 2, int(width / cell_width) + 2).astype(np.float32)
    return cv2.resize(coarse, (width, height))


def cell(face, character):
    ink = glyph(face, character)
    if ink is None and character in FULL_WIDTH and (wide := glyph(face, FULL_WIDTH[character])) is not None:
        return resized(wide, EM / 2, CELL_HEIGHT)
    return glyph(FALLBACK_FACE, character) if ink is None else ink


def unsteady(ink):
    centre = (ink.shape[1] / 2, CELL_HEIGHT / 2)
    move = cv2.getRotationMatrix2D(centre, uniform(-9, 9), uniform(0.8, 1.1))
    move[1, 2] += uniform(-3, 3)
    return cv2.warpAffine(ink, move, ink.shape[::-1])


def set_line(text, style):
    japanese, latin = (choice(faces) for faces in STYLES[style])
    if random() < (0.25 if style == "hand" else 0.6):
        latin = japanese
    tracking = choice([0, 0, 0, 1, 2, 3, randint(0, 12)])
    digit_stretch = 2 if style == "thermal" and len(text) < 14 and random() < 0.08 else 1
    # Forms print their units and leave the figures to be written or stamped in.
    if style == "hand" and any(map(str.isdigit, text)) and random() < 0.6 and latin != japanese:
        japanese = choice(STYLES["typeset"][0])
    pen_thickness = randint(3, 8) if style == "hand" and random() < 0.6 else None
    cells = []
    for character in text:
        is_latin = character <= "¥"
        by_pen = pen_thickness and character in WAYS
        ink = written(character, pen_thickness) if by_pen else cell(latin if is_latin else japanese, character)
        if ink is None:
            return None
        if is_latin and digit_stretch > 1:
            ink = np.repeat(ink, digit_stretch, 1)
        spacing = randint(0, tracking + 3) if style == "hand" else tracking
        cells += [unsteady(ink) if style == "hand" else ink, np.zeros((CELL_HEIGHT, spacing), np.uint8)]
    return np.hstack(cells)


def printed(ink, style):
    """Stroke weight, the gaps of a dot printer, dead heating elements and fading."""
    if style != "logo" and random() < 0.25:
        ink = cv2.dilate(ink, np.ones(choice([(1, 2), (2, 2), (1, 3)]), np.uint8))
    if style == "logo" and random() < 0.08:
        ink = cv2.dilate(ink, np.ones((3, 3), np.uint8)) - ink
    ink = ink.astype(np.float32) / 255
    if style == "hand":
        rows, columns = np.indices(ink.shape, np.float32)
        shift_x, shift_y = ((smooth_noise(ink.shape, 11, 11) - 0.5) * uniform(2, 6) for _ in range(2))
        ink = cv2.remap(ink, columns + shift_x, rows + shift_y, cv2.INTER_LINEAR)
    if style == "thermal":
        if random() < 0.12:
            ink[:: choice([2, 3, 4])] *= uniform(0, 0.5)
            ink[:, :: choice([2, 3, 4])] *= uniform(0.2, 1)
        if random() < 0.15:
            ink *= np.random.rand(ink.shape[1]) > uniform(0.01, 0.1)
    if random() < 0.35:
        ink *= 1 - uniform(0.3, 0.85) * smooth_noise(ink.shape, choice([1.5, 3, 10, 60]), choice([1.5, 3, 30]))
    return ink


def framed(ink, style, step_count):
    """Crops as a detector's box would: loosely, a little askew, with rules and the edges of neighbouring lines."""
    rows, columns = np.flatnonzero(ink.max(1) > 0.1), np.flatnonzero(ink.max(0) > 0.1)
    if len(rows) == 0:
        return None
    if rows[-1] - rows[0] > EM / 2:
        ink = ink[rows[0] : rows[-1] + 1]
    ink = ink[:, columns[0] : columns[-1] + 1]
    height, width = ink.shape
    page = cv2.copyMakeBorder(ink, MARGIN, MARGIN, MARGIN, MARGIN, cv2.BORDER_CONSTANT)
    for edge, direction in ((MARGIN, -1), (MARGIN + height, 1)):
        near = edge + direction * randint(3, 10)
        if random() < 0.15:
            rows = slice(near - 12, near) if direction < 0 else slice(near, near + 12)
            page[rows, MARGIN:-MARGIN] = np.roll(ink[-12:] if direction < 0 else ink[:12], randint(0, width), 1)
        elif random() < (0.3 if style == "hand" else 0.06):
            page[near - direction * 3 :][: randint(1, 2)] = uniform(0.4, 1)
    if style == "hand" and random() < 0.2:
        page[:: choice([1, 3]), randint(0, 20) :: randint(20, 70)] = uniform(0.2, 0.6)
    looseness = uniform(0.04, 0.27)
    top, bottom = (height * (looseness + uniform(-0.07, 0.07)) for _ in range(2))
    left, right = uniform(0, 14), uniform(0, 14)
    stretch = uniform(0.8, 1.2)
    if style in ("thermal", "logo"):
        widened = [factor for factor in (1.4, 2, 2, 2, 3) if width * factor < 450]
        stretch *= choice([1] * 9 + [0.55, 0.7] + widened)
    box_width, box_height = width + left + right, height + top + bottom
    slant = uniform(-0.3, 0.1) if style in ("hand", "logo") and random() < 0.4 else uniform(-0.06, 0.06)
    tilt = uniform(-1, 1) * min(0.04, (1 + 2 * looseness * height) / box_width)
    source = [[1, -slant, MARGIN - left + slant * box_height / 2], [tilt, 1, MARGIN - top - tilt * box_width / 2]]
    flags = cv2.INTER_LINEAR | cv2.WARP_INVERSE_MAP
    box = cv2.warpAffine(page, np.float32(source), (round(box_width), round(box_height)), flags=flags)
    return resized(box, max(box_width * stretch * LINE_HEIGHT / box_height, 6 * step_count), LINE_HEIGHT)


def ticket_pattern(shape):
    rows, columns = np.indices(shape, np.float32)
    if random() < 0.5:
        return (smooth_noise(shape, uniform(1.5, 6), uniform(1.5, 6)) > 0.55).astype(np.float32)
    wave = np.sin(columns * uniform(0.05, 0.5)) * uniform(0, 4)
    return (np.sin(rows * uniform(0.4, 2) + columns * uniform(-1, 1) + wave) > 0.3).astype(np.float32)


def photographed(ink, has_kanji):
    paper = uniform(150, 255) * (1 - np.random.rand(3) * choice([0.03, 0.1, 0.25]))
    colour = paper * uniform(0, choice([0.3, 0.45, 0.7]))
    if random() < 0.1:
        colour[choice([0, 2])] = paper.min() * uniform(0.5 if has_kanji else 0.35, 0.9)
    if random() < 0.05:
        paper, colour = colour, paper
    image = np.full((*ink.shape, 3), paper, np.float32)
    if random() < 0.14:
        image += ticket_pattern(ink.shape)[..., None] * np.float32((colour - paper) * np.random.uniform(0.1, 0.45, 3))
    image += ink[..., None] * (np.float32(colour) - image)
    if random() < 0.4:
        image *= 1 - uniform(0.1, 0.5) * smooth_noise(ink.shape, uniform(20, 200), 40)[..., None]
    if random() < 0.35:
        scale = uniform(0.5 if has_kanji else 0.35, 0.9)
        image = cv2.resize(resized(image, ink.shape[1] * scale, LINE_HEIGHT * scale), ink.shape[::-1])
    elif random() < 0.45:
        image = cv2.GaussianBlur(image, (0, 0), uniform(0.3, 1.1), sigmaY=uniform(0.3, 1))
    if random() < 0.2:
        image += (image - cv2.GaussianBlur(image, (0, 0), 1.5)) * uniform(0.3, 1.5)
    image += np.float32(np.random.randn(*ink.shape, 1)) * uniform(0, 0.07) * float(np.abs(paper - colour).mean())
    image = image.clip(0, 255).astype(np.uint8)
    if random() < 0.4:
        image = cv2.imdecode(cv2.imencode(".jpg", image, [cv2.IMWRITE_JPEG_QUALITY, randint(30, 90)])[1], 1)
    # The reader sends grey, contrast-stretched crops.
    if random() < 0.9:
        image = cv2.cvtColor(cv2.cvtColor(image, cv2.COLOR_BGR2GRAY), cv2.COLOR_GRAY2BGR)
    return cv2.normalize(image, None, 0, 255, cv2.NORM_MINMAX) if random() < 0.7 else image


def labelled_lines(classes, widest=480):
    """Endless (image, label, style), with labels that hold only the given classes."""
    while True:
        (style,) = choices(list(STYLE_SHARES), list(STYLE_SHARES.values()))
        text = phrase(style)
        label = label_of(text)
        ink = set_line(text, style) if label and all(character in classes for character in label) else None
        line = None if ink is None else framed(printed(ink, style), style, len(label))
        if line is not None and line.shape[1] <= widest:
            yield photographed(line, max(label) >= "一"), label, style
